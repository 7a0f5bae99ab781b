import { SeriesCard } from '@Components/Charts/SeriesCard';
import { DeferredMount } from '@Components/DeferredMount';
import { Disclaimer } from '@Components/Disclaimer';
import { EmptyState } from '@Components/EmptyState';
import { SegmentedField } from '@Components/Fields/ChoiceFields';
import { Screen } from '@Components/Screen';
import { Caption } from '@Components/Text';
import { UpgradePrompt } from '@Components/UpgradePrompt';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { listValues } from '@Domain/Insights/series';
import { useQuery } from '@Hooks/useQuery';
import { useNavigation } from '@react-navigation/native';
import {
  DEEP_ANALYTICS_DAY_COUNT,
  FREE_ANALYTICS_DAY_COUNT,
  listCorrelations,
  listScoreSeries,
} from '@UseCases/Insights/readSeries';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { useDeferredValue, useState } from 'react';

import { CorrelationCard } from './Components/CorrelationCard';

type AnalyticsView = 'week' | 'quarter' | 'correlations';

/** Further cards with a scatter chart start below the viewport. */
const VISIBLE_SCATTER_COUNT = 2;

function ScoreCharts({ dayCount }: { dayCount: number }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const charts = useQuery(listScoreSeries, dayCount);
  if (charts.every(({ series }) => listValues(series).length === 0)) {
    return (
      <EmptyState
        category={CATEGORIES.analytics}
        title={t('analytics.emptyTitle')}
        message={t('analytics.emptyMessage')}
        action={{ label: t('checkIn.start'), onPress: () => navigation.navigate('CheckIn') }}
      />
    );
  }
  const showsTrend = dayCount > FREE_ANALYTICS_DAY_COUNT;
  return (
    <>
      {charts.map(({ metric, series, average }) => (
        <SeriesCard
          key={metric}
          metric={metric}
          series={series}
          showsTrend={showsTrend}
          headline={{ label: t('common.average'), value: average }}
        />
      ))}
      {showsTrend && (
        <Caption preset="small" isCentered>
          {t('analytics.trendNote')}
        </Caption>
      )}
    </>
  );
}

function Correlations() {
  const t = useTranslate();
  const correlations = useQuery(listCorrelations);
  return (
    <>
      <Caption>{t('analytics.noCause')}</Caption>
      {correlations.map((correlation, index) => (
        <DeferredMount
          key={correlation.name}
          isDeferred={index >= VISIBLE_SCATTER_COUNT && correlation.verdict !== 'tooFewDays'}
        >
          <CorrelationCard correlation={correlation} />
        </DeferredMount>
      ))}
    </>
  );
}

export function AnalyticsScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const { hasDeepAnalytics } = useQuery(readFeatureAccess);
  const [selectedView, setSelectedView] = useState<AnalyticsView>('week');
  const view = hasDeepAnalytics ? selectedView : 'week';
  const shownView = useDeferredValue(view);
  const isLocked = (candidate: AnalyticsView) => candidate !== 'week' && !hasDeepAnalytics;
  return (
    <Screen title={t('analytics.title')}>
      <SegmentedField<AnalyticsView>
        isLabelHidden
        label={t('analytics.title')}
        choices={(['week', 'quarter', 'correlations'] as const).map((value) => ({
          value,
          label: t(`analytics.views.${value}`),
          icon: isLocked(value) ? 'lock-closed' : undefined,
        }))}
        value={view}
        onChange={(value) =>
          isLocked(value)
            ? navigation.navigate('Paywall', { source: 'analytics' })
            : setSelectedView(value)
        }
      />
      {shownView === 'correlations' ? (
        <Correlations />
      ) : (
        <ScoreCharts
          key={shownView}
          dayCount={shownView === 'week' ? FREE_ANALYTICS_DAY_COUNT : DEEP_ANALYTICS_DAY_COUNT}
        />
      )}
      <UpgradePrompt name="analytics" />
      <Disclaimer />
    </Screen>
  );
}
