import { BusyButton } from '@Components/BusyButton';
import { Sheet } from '@Components/Sheet';
import { useTranslate } from '@Contexts/contexts';
import { settingsSchema } from '@Domain/Settings/settings';
import { useQuery } from '@Hooks/useQuery';
import { useSubmitSheet } from '@Hooks/useSubmitSheet';
import { useValidatedForm } from '@Hooks/useValidatedForm';
import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';

import { SETTINGS_SECTIONS, type SettingsSection } from './Components/SettingsFields';

export function SettingsSheet({ section }: { section: SettingsSection }) {
  const t = useTranslate();
  const form = useValidatedForm(settingsSchema, useQuery(readSettings));
  const saveSettings = useSubmitSheet(form, updateSettings);
  const Fields = SETTINGS_SECTIONS[section];
  return (
    <Sheet
      title={t(`settings.sections.${section}`)}
      hasUnsavedChanges={form.isDirty}
      footer={<BusyButton label={t('common.save')} onPress={saveSettings} />}
    >
      <Fields form={form} />
    </Sheet>
  );
}
