import { Card } from '@Components/Card';
import { commonStyles } from '@Components/commonStyles';
import { IconBadge } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import type { HealthMetric } from '@Domain/Health/healthDaily';
import { averageSeries, listValues, type ScoreMetric } from '@Domain/Insights/series';
import { joinDetails } from '@Locales/joinDetails';
import { type ComponentProps, useState } from 'react';
import { View } from 'react-native';

import { SeriesChart } from './SeriesChart';

interface SeriesCardProps extends Pick<
  ComponentProps<typeof SeriesChart>,
  'series' | 'referenceValue' | 'firstEmphasizedIndex' | 'showsTrend'
> {
  metric: HealthMetric | ScoreMetric;
  /** The figure shown until a bar is touched. It defaults to the average. */
  headline?: { label: string; value: number | null; prefix?: string };
  note?: string;
}

/** A metric's chart under its name and figure. Touching a bar shows that day's value. */
export function SeriesCard({ metric, series, headline, note, ...chartProps }: SeriesCardProps) {
  const t = useTranslate();
  const { formatMetric, formatDate } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const formatValue = (value: number | null) =>
    value === null ? t('common.noData') : formatMetric(metric, value);
  const average = averageSeries(series);
  const selected = selectedIndex === null ? null : series[selectedIndex];
  const figure: SeriesCardProps['headline'] = selected
    ? { label: formatDate(selected.date, 'shortWithWeekday'), value: selected.value }
    : (headline ?? { label: t('common.average'), value: average });
  const name = t(`metrics.${metric}`);
  return (
    <Card>
      <Row>
        <IconBadge category={CATEGORIES[metric]} />
        <View style={commonStyles.fill}>
          <Caption>{joinDetails([name, figure.label])}</Caption>
          <Text preset="heading" color={figure.value === null ? 'secondary' : 'text'}>
            {(figure.prefix ?? '') + formatValue(figure.value)}
          </Text>
        </View>
      </Row>
      {average !== null && (
        <SeriesChart
          {...chartProps}
          summary={t('common.chartSummary', {
            name,
            average: formatValue(average),
            dayCount: listValues(series).length,
          })}
          metric={metric}
          series={series}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
      {note && <Caption>{note}</Caption>}
    </Card>
  );
}
