import { Card } from '@Components/Card';
import { ChartFrame } from '@Components/Charts/ChartFrame';
import { createDotPath } from '@Components/Charts/createDotPath';
import { createMetricAxis, estimateAxisWidth } from '@Components/Charts/metricAxis';
import { ProgressBar } from '@Components/Charts/ProgressBar';
import { commonStyles } from '@Components/commonStyles';
import { IconBadge } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import { type CorrelationMetric, MIN_PAIR_COUNT } from '@Domain/Insights/correlation';
import { useCardContentWidth } from '@Hooks/useContentWidth';
import type { CorrelationView } from '@UseCases/Insights/readSeries';
import { minBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

const HEIGHT = 120;

function ScatterChart({
  correlation: { x, y, points, fit },
  summary,
}: {
  correlation: CorrelationView;
  summary: string;
}) {
  const t = useTranslate();
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const width = useCardContentWidth();
  const [selectedPoint, setSelectedPoint] = useState<[number, number]>();
  const xValues = points.map((point) => point[0]);
  const yAxis = createMetricAxis(
    formatter,
    y,
    points.map((point) => point[1]),
    [HEIGHT - 6, 8],
  );
  const plotLeft = estimateAxisWidth(yAxis.labels);
  const xAxis = createMetricAxis(formatter, x, xValues, [plotLeft + 8, width - 16]);
  const toPixels = ([xValue, yValue]: number[]) => [xAxis.toPixel(xValue), yAxis.toPixel(yValue)];
  const trendPoints =
    fit &&
    [Math.min(...xValues), Math.max(...xValues)].map((xValue) =>
      toPixels([xValue, fit.intercept + fit.slope * xValue]),
    );
  const describeAxis = (metric: CorrelationMetric, value?: number) =>
    `${t(`metrics.${metric}`)} ${value === undefined ? '' : formatter.formatMetric(metric, value)}`;
  return (
    <>
      <Caption preset="small">↑ {describeAxis(y, selectedPoint?.[1])}</Caption>
      <ChartFrame
        summary={summary}
        width={width}
        height={HEIGHT}
        plotLeft={plotLeft}
        xLabels={xAxis.labels}
        yLabels={yAxis.labels}
        onTouch={(touchX) =>
          setSelectedPoint(minBy(points, (point) => Math.abs(xAxis.toPixel(point[0]) - touchX)))
        }
      >
        <G strokeLinecap="round">
          <Path
            d={createDotPath(points.map(toPixels))}
            stroke={tones[CATEGORIES[x].tone].text}
            strokeWidth={7}
            strokeOpacity={0.7}
          />
          {trendPoints && (
            <Path
              d={`M${trendPoints.join('L')}`}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray={[4, 5]}
            />
          )}
          {selectedPoint && (
            <Path
              d={createDotPath([toPixels(selectedPoint)])}
              stroke={colors.text}
              strokeWidth={11}
            />
          )}
        </G>
      </ChartFrame>
      <Caption preset="small" style={styles.xAxisName}>
        {describeAxis(x, selectedPoint?.[0])} →
      </Caption>
    </>
  );
}

function describeCorrelation(
  t: TFunction,
  { name, verdict, fit, points }: CorrelationView,
): string {
  if (verdict === 'tooFewDays')
    return t('analytics.verdicts.tooFewDays', {
      dayCount: points.length,
      requiredCount: MIN_PAIR_COUNT,
    });
  if (fit === null || verdict === 'none') return t(`analytics.verdicts.${verdict}`);
  return `${t(`analytics.verdicts.${verdict}`)} ${t(`analytics.pairs.${name}.${fit.coefficient > 0 ? 'positive' : 'negative'}`)}`;
}

export function CorrelationCard({ correlation }: { correlation: CorrelationView }) {
  const t = useTranslate();
  const { name, x, points, verdict } = correlation;
  const summary = describeCorrelation(t, correlation);
  return (
    <Card gap={6}>
      <Row>
        <IconBadge category={CATEGORIES[x]} />
        <View style={commonStyles.fill}>
          <Text preset="label">{t(`analytics.pairs.${name}.title`)}</Text>
          <Caption>{t('experiments.daysWithData', { count: points.length })}</Caption>
        </View>
      </Row>
      <Text>{summary}</Text>
      {verdict === 'tooFewDays' ? (
        <ProgressBar progress={points.length / MIN_PAIR_COUNT} tone={CATEGORIES[x].tone} />
      ) : (
        <ScatterChart correlation={correlation} summary={summary} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ xAxisName: { textAlign: 'right' } });
