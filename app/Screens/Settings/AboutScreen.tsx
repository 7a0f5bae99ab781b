import { AppMark } from '@Components/AppMark';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { Column } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';

import appConfig from '../../../app.json';

export function AboutScreen() {
  const t = useTranslate();
  return (
    <Screen title={t('about.title')}>
      <Column align="center" gap={4}>
        <AppMark size={88} />
        <Text preset="title">{appConfig.expo.name}</Text>
        <Caption>{t('about.version', { version: appConfig.expo.version })}</Caption>
      </Column>
      <Notice
        category={CATEGORIES.privacy}
        title={t('about.privacyTitle')}
        message={t('about.privacy')}
      />
      <Notice
        category={CATEGORIES.health}
        title={t('about.disclaimerTitle')}
        message={t('about.disclaimer')}
      />
      <Notice
        category={CATEGORIES.energyTwin}
        title={t('about.modelTitle')}
        message={t('about.model')}
      />
      <Notice
        category={CATEGORIES.export}
        title={t('about.backupTitle')}
        message={t('about.backup')}
      />
    </Screen>
  );
}
