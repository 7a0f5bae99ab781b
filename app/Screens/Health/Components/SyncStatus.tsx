import { Card } from '@Components/Card';
import { ProgressBar } from '@Components/Charts/ProgressBar';
import { commonStyles } from '@Components/commonStyles';
import { Notice } from '@Components/Notice';
import { Spinner } from '@Components/Spinner';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useFormatter, useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { useAppSelector } from '@Store/store';
import { refreshDay } from '@UseCases/Day/refreshDay';
import { reviewHealthAccess } from '@UseCases/Health/linkHealth';
import { readHealthLinkStatus } from '@UseCases/Health/readHealth';

export function SyncStatus() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { health } = useAppContext();
  const runAction = useRunAction();
  const linkStatus = useQuery(readHealthLinkStatus);
  const { status, syncedDayCount, dayCount } = useAppSelector(({ device }) => device.healthSync);
  const lastSyncMs = useAppSelector(({ flags }) => flags.lastHealthSyncMs);

  if (status === 'syncing') {
    return (
      <Card>
        <Row>
          <Spinner />
          <Text preset="label" style={commonStyles.fill}>
            {t('health.syncing', { dayNumber: syncedDayCount + 1, dayCount })}
          </Text>
        </Row>
        <ProgressBar progress={syncedDayCount / dayCount} tone="red" />
      </Card>
    );
  }
  if (status === 'failed')
    return (
      <Notice
        category={CATEGORIES.warning}
        title={t('health.failedTitle')}
        message={t('health.failedMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => runAction(refreshDay) }}
      />
    );
  if (linkStatus === 'awaitingData')
    return (
      <Notice
        category={CATEGORIES.information}
        title={t('health.noDataTitle')}
        message={t(`health.accessHelp.${health.provider}`)}
        action={{ label: t('health.checkAccess'), onPress: () => runAction(reviewHealthAccess) }}
      />
    );
  return (
    <Notice
      category={CATEGORIES.success}
      title={t('health.linked')}
      message={
        lastSyncMs === null ? undefined : t('health.lastSync', { time: formatDateTime(lastSyncMs) })
      }
    />
  );
}
