import { AppMark } from '@Components/AppMark';
import { commonStyles } from '@Components/commonStyles';
import { Notice } from '@Components/Notice';
import { Column } from '@Components/Stack';
import { Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { LanguageField } from '@Screens/Settings/Components/LanguageField';

export function WelcomeStep() {
  const t = useTranslate();
  return (
    <>
      <Column align="center" justify="center" gap={8} style={commonStyles.grow}>
        <AppMark size={useIsNarrow() ? 72 : 104} />
        <Text role="heading" preset="figure" isCentered>
          {t('onboarding.welcome.title')}
        </Text>
        <Text color="secondary" isCentered>
          {t('onboarding.welcome.message')}
        </Text>
      </Column>
      <LanguageField />
      <Notice
        category={CATEGORIES.privacy}
        title={t('about.privacyTitle')}
        message={t('onboarding.welcome.privacy')}
      />
    </>
  );
}
