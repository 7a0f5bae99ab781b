import { SegmentedField } from '@Components/Fields/ChoiceFields';
import { LOCALES } from '@Domain/Settings/settings';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { LANGUAGE_NAMES } from '@Locales/createI18n';
import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { useTranslation } from 'react-i18next';

/** Changes the language at once. */
export function LanguageField() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  return (
    <SegmentedField
      label={t('settings.language')}
      tone="indigo"
      choices={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useQuery(readSettings).locale}
      onChange={(locale) => runAction((context) => updateSettings(context, { locale }))}
    />
  );
}
