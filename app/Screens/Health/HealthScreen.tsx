import { Button } from '@Components/Button';
import { SeriesCard } from '@Components/Charts/SeriesCard';
import { Disclaimer } from '@Components/Disclaimer';
import { Screen } from '@Components/Screen';
import { ChoiceSheet } from '@Components/Sheet';
import { Caption } from '@Components/Text';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import type { HealthMetric } from '@Domain/Health/healthDaily';
import { type DailyValue, listValues } from '@Domain/Insights/series';
import { useHealthProviderName } from '@Hooks/useHealthProviderName';
import { useQuery } from '@Hooks/useQuery';
import { useRefreshControl } from '@Hooks/useRefreshControl';
import { unlinkHealth } from '@UseCases/Health/linkHealth';
import { readHealthHistory, readHealthLinkStatus } from '@UseCases/Health/readHealth';

import { HealthIntroduction } from './Components/HealthIntroduction';
import { SyncStatus } from './Components/SyncStatus';

function HealthCharts() {
  const t = useTranslate();
  const { formatMetric } = useFormatter();
  const { recovery, metrics } = useQuery(readHealthHistory);
  const { health, hrvMedianMs } = recovery;

  function getNote(metric: HealthMetric, series: DailyValue[]): string | undefined {
    if (listValues(series).length === 0) return t('health.metricMissing');
    if (metric === 'sleepMin' && health?.sleepSource === 'inBed') return t('health.inBedNote');
    if (metric === 'hrvMs' && hrvMedianMs !== null)
      return t('health.medianNote', { median: formatMetric('hrvMs', hrvMedianMs) });
  }

  return metrics.map(({ metric, series }) => (
    <SeriesCard
      key={metric}
      metric={metric}
      series={series}
      showsTrend={metric !== 'hrvMs'}
      headline={{ label: t('common.today'), value: health?.[metric] ?? null }}
      referenceValue={metric === 'hrvMs' ? hrvMedianMs : null}
      note={getNote(metric, series)}
    />
  ));
}

function UnlinkButton() {
  const t = useTranslate();
  const openSheet = useOpenSheet();
  const confirmation = (
    <ChoiceSheet
      title={t('health.unlinkTitle')}
      message={t('health.unlinkMessage')}
      choices={[
        {
          label: t('health.unlinkKeep'),
          onPress: (context) => unlinkHealth(context, { shouldDeleteData: false }),
        },
        {
          label: t('health.unlinkDelete'),
          variant: 'danger',
          onPress: (context) => unlinkHealth(context, { shouldDeleteData: true }),
        },
      ]}
    />
  );
  return (
    <Button variant="danger" label={t('health.unlink')} onPress={() => openSheet(confirmation)} />
  );
}

export function HealthScreen() {
  const t = useTranslate();
  const linkStatus = useQuery(readHealthLinkStatus);
  return (
    <Screen title={useHealthProviderName()} refreshControl={useRefreshControl()}>
      {linkStatus === 'linked' ? (
        <>
          <SyncStatus />
          <HealthCharts />
          <Caption preset="small" isCentered>
            {t('analytics.trendNote')}
          </Caption>
          <Disclaimer />
        </>
      ) : (
        <HealthIntroduction />
      )}
      {linkStatus !== 'notLinked' && <UnlinkButton />}
    </Screen>
  );
}
