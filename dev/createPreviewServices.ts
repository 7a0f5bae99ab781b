import type { Services } from '@Services/Services';
import { openAppContext } from '@UseCases/openAppContext';
import { replaceEntitlement } from '@UseCases/Premium/entitlementCache';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { format } from 'date-fns/format';
import { createMMKV } from 'react-native-mmkv';

import { createFakeServices, type FakeServices } from '../test/fakes/createFakeServices';
import { openPreviewStorage } from './browserStorage';
import { createBrowserFileExchange } from './createBrowserFileExchange';
import type { PreviewOptions } from './previewOptions';
import { createSampleEvents } from './sampleData/sampleEvents';
import { getSampleNight } from './sampleData/sampleNights';
import { writeSampleData } from './sampleData/writeSampleData';

const CLOCK_STEP_MS = 200;
const LANGUAGE_TAGS = { en: 'en-GB', de: 'de-DE', uk: 'uk-UA' };

declare global {
  interface Window {
    /** Lets the browser console and the browser tests steer the fakes. */
    fakes: FakeServices;
  }
}

function configureFakes(fakes: FakeServices, options: PreviewOptions): void {
  const defaultPermission = options.data === 'none' ? 'undetermined' : 'granted';
  const notifications = options.notifications ?? defaultPermission;
  fakes.device.state.preferences = {
    languageCodes: [options.language],
    languageTag: LANGUAGE_TAGS[options.language],
    uses24HourClock: options.clock === '24',
    firstWeekday: options.clock === '24' ? 1 : 0,
  };
  Object.assign(fakes.health.state, { scenario: options.health, getNight: getSampleNight });
  Object.assign(fakes.pulseCamera.state, {
    permission: options.camera,
    scenario: options.pulse,
    speed: options.pulseSpeed,
  });
  Object.assign(fakes.calendar.state, {
    permission: options.calendar ?? defaultPermission,
    events: createSampleEvents(fakes.clock),
  });
  fakes.notifications.state.permission = notifications === 'inexact' ? 'granted' : notifications;
  fakes.notifications.state.canScheduleExactly = notifications !== 'inexact';
  fakes.billing.state.scenario = options.billing;
  if (options.tier === 'premium')
    fakes.billing.changeEntitlement({ kind: 'lifetime', expiresAt: null });
}

function runInRealTime({ clock }: FakeServices): void {
  let previousMs = Date.now();
  setInterval(() => {
    const nowMs = Date.now();
    clock.advanceMs(nowMs - previousMs);
    previousMs = nowMs;
  }, CLOCK_STEP_MS);
}

async function writeInitialState(
  services: Services,
  fakes: FakeServices,
  options: PreviewOptions,
): Promise<void> {
  // The copy gets a context of its own, so the app still starts the way it does on a phone.
  const context = await openAppContext({ ...services });
  replaceEntitlement(context, fakes.billing.state.accountEntitlement);
  if (options.theme) updateSettings(context, { theme: options.theme });
  if (options.data !== 'none') updateSettings(context, { onboarded: true });
  if (options.data !== 'none' && options.data !== 'onboarded') {
    const dayCount = { week: 7, '90days': 90, '5years': 1826 }[options.data];
    await writeSampleData(context, {
      dayCount,
      habitCount: options.habits,
      cardCount: options.cards,
    });
  }
  await context.persistor.flush();
}

/** Without sample data, what the user enters survives a reload. Sample data lives in memory. */
export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
  const isPersistent = options.data === 'none';
  const storage = await openPreviewStorage(isPersistent ? 'user' : location.search, isPersistent);
  const fakes = createFakeServices(storage.database, {
    fileContents: storage.files,
    time: options.time ?? format(new Date(), "yyyy-MM-dd'T'HH:mm"),
    timeZone: options.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    // As long as a UUID, so that the sample data has its real size.
    idPrefix: Date.now().toString(36).padEnd(30, '0'),
  });
  window.fakes = fakes;
  configureFakes(fakes, options);

  const services: Services = {
    ...fakes,
    fileExchange: createBrowserFileExchange(fakes.files),
    keyValueStorage:
      isPersistent || options.snapshot ? createMMKV({ id: 'daycrest' }) : fakes.keyValueStorage,
  };
  if (isPersistent || !storage.isRestored) await writeInitialState(services, fakes, options);
  if (options.snapshot && !storage.isRestored) await storage.saveSnapshot();
  runInRealTime(fakes);
  fakes.files.state.isDiskFull = options.storage === 'full';
  if (options.storage === 'broken')
    services.openDatabase = () => {
      throw new Error('file is not a database');
    };
  return services;
}
