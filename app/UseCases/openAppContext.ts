import { migrateDatabase } from '@Database/migrateDatabase';
import { createI18n } from '@Locales/createI18n';
import type { Services } from '@Services/Services';
import { openStore } from '@Store/store';

import { createChangeNotifier } from './changeNotifier';
import type { AppContext } from './context';
import { readSettings } from './Settings/readSettings';

const openContexts = new WeakMap<Services, Promise<AppContext>>();

async function createAppContext(services: Services): Promise<AppContext> {
  const database = services.openDatabase();
  await migrateDatabase(database);
  const { store, persistor } = await openStore(services.keyValueStorage);
  const changes = createChangeNotifier();
  store.subscribe(changes.notify);
  const i18n = createI18n(readSettings({ database, device: services.device }).locale);
  return { ...services, database, store, persistor, changes, i18n };
}

/** The screens and the background task share one context. A failed attempt can be repeated. */
export function openAppContext(services: Services): Promise<AppContext> {
  const context = openContexts.get(services) ?? createAppContext(services);
  openContexts.set(services, context);
  context.catch(() => openContexts.delete(services));
  return context;
}
