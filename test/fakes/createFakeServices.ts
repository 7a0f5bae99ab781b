import type { Database } from '@Database/database';
import type { KeyValueStorage } from '@Services/KeyValueStorage';
import type { Services } from '@Services/Services';

import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeCalendar } from './createFakeCalendar';
import { createFakeClock } from './createFakeClock';
import { createFakeDevice } from './createFakeDevice';
import { createFakeFileExchange } from './createFakeFileExchange';
import { createFakeHealthSource } from './createFakeHealthSource';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePulseCamera } from './createFakePulseCamera';
import { createMemoryFiles } from './createMemoryFiles';
import { FakeDateTimePicker } from './FakeDateTimePicker';

function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage: KeyValueStorage = {
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    clearAll: () => values.clear(),
  };
  return { ...storage, values };
}

interface FakeServiceOptions {
  /** The local time as `YYYY-MM-DDTHH:mm`. */
  time: string;
  timeZone: string;
  idPrefix: string;
  fileContents?: Map<string, Uint8Array>;
}

/** Every service as a controllable fake, around a real SQLite `database`. */
export function createFakeServices(
  database: Database,
  { time, timeZone, idPrefix, fileContents }: FakeServiceOptions,
) {
  const clock = createFakeClock(time, timeZone);
  const { files, archiver } = createMemoryFiles(fileContents);
  let idCount = 0;
  return {
    openDatabase: () => database,
    generateId: (): string => `${idPrefix}-${(idCount += 1)}`,
    clock,
    device: createFakeDevice(),
    keyValueStorage: createMemoryStorage(),
    health: createFakeHealthSource(clock),
    calendar: createFakeCalendar(),
    notifications: createFakeNotifications(clock),
    billing: createFakeBilling(clock),
    pulseCamera: createFakePulseCamera(),
    files,
    archiver,
    fileExchange: createFakeFileExchange(files),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
