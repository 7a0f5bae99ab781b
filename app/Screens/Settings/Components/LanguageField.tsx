import { SegmentedField } from '@Components/Fields/ChoiceFields';
import { useTranslate } from '@Contexts/contexts';
import { LOCALES } from '@Domain/Settings/settings';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { LANGUAGE_NAMES } from '@Locales/createI18n';
import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';

/** Changes the language at once. */
export function LanguageField() {
  const t = useTranslate();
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
