import { settingsRepository } from '@Database/Repositories/settingsRepository';
import { createDefaultSettings, selectLocale, type Settings } from '@Domain/Settings/settings';
import type { AppContext } from '@UseCases/context';

export function readSettings({
  database,
  device,
}: Pick<AppContext, 'database' | 'device'>): Settings {
  return (
    settingsRepository.find(database) ??
    createDefaultSettings(selectLocale(device.getRegionalPreferences().languageCodes))
  );
}
