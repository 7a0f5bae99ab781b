import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTheme } from '@Contexts/contexts';
import { type DailyValue, listValues, listWeeklyAverages } from '@Domain/Insights/series';
import { useCardContentWidth } from '@Hooks/useContentWidth';
import type { Metric } from '@Locales/createFormatter';
import { line } from 'd3-shape';
import { clamp, range } from 'es-toolkit';
import { Path } from 'react-native-svg';

import { ChartFrame } from './ChartFrame';
import { createMetricAxis, estimateAxisWidth } from './metricAxis';

const HEIGHT = 96;
const MAX_BAR_WIDTH = 26;

interface SeriesChartProps {
  summary: string;
  metric: Metric;
  series: DailyValue[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  /** Drawn as a dashed line. */
  referenceValue?: number | null;
  /** The bars before this index are muted. */
  firstEmphasizedIndex?: number;
  /** Draws the weekly average as a line, and mutes all bars but the last. */
  showsTrend?: boolean;
}

/** A bar with a rounded top. */
function createBarPath(centerX: number, top: number, width: number): string {
  const radius = Math.min(6, width / 2, HEIGHT - top);
  const corner = `a${radius} ${radius} 0 0 1 ${radius}`;
  return `M${centerX - width / 2} ${HEIGHT}V${top + radius}${corner} ${-radius}h${width - 2 * radius}${corner} ${radius}V${HEIGHT}Z`;
}

/** One bar a day. A day without data has no bar, and a zero has a thin one. */
export function SeriesChart({
  summary,
  metric,
  series,
  selectedIndex,
  onSelect,
  referenceValue,
  showsTrend,
  firstEmphasizedIndex = 0,
}: SeriesChartProps) {
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const width = useCardContentWidth();
  const isScore = metric === 'bodyBattery' || metric === 'integrity';
  const yAxis = createMetricAxis(
    formatter,
    metric,
    isScore ? [0, 100] : [0, ...listValues(series)],
    [HEIGHT, 8],
  );
  const plotLeft = estimateAxisWidth(yAxis.labels);
  const step = (width - plotLeft) / series.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, step * 0.68);
  const getX = (index: number) => plotLeft + (index + 0.5) * step;
  const bars = series.map(({ value }, index) =>
    value === null
      ? ''
      : createBarPath(getX(index), Math.min(yAxis.toPixel(value), HEIGHT - 2), barWidth),
  );

  const mutedCount = showsTrend ? series.length - 1 : firstEmphasizedIndex;
  const tone = tones[CATEGORIES[metric].tone];
  const createTrendPath = line<number | null>(
    (_, index) => getX(index),
    (value) => yAxis.toPixel(value ?? 0),
  ).defined((value) => value !== null);
  const isWeek = series.length <= 7;
  const labelIndexes = isWeek
    ? range(series.length)
    : [0.1, 0.5, 0.9].map((share) => Math.floor(share * series.length));
  return (
    <ChartFrame
      summary={summary}
      width={width}
      height={HEIGHT}
      plotLeft={plotLeft}
      yLabels={yAxis.labels}
      xLabels={labelIndexes.map((index) => ({
        position: getX(index),
        text: formatter.formatDate(series[index].date, isWeek ? 'shortWeekday' : 'short'),
      }))}
      onTouch={(touchX) =>
        onSelect(clamp(Math.floor((touchX - plotLeft) / step), 0, series.length - 1))
      }
    >
      <Path
        d={bars.slice(0, mutedCount).join('')}
        fill={showsTrend ? tone.fill : colors.secondary}
        opacity={0.4}
      />
      <Path d={bars.slice(mutedCount).join('')} fill={tone.fill} />
      {showsTrend && (
        <Path
          d={createTrendPath(listWeeklyAverages(series)) ?? ''}
          fill="none"
          stroke={tone.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {selectedIndex !== null && <Path d={bars[selectedIndex]} fill={colors.text} />}
      {referenceValue ? (
        <Path
          d={`M${plotLeft} ${yAxis.toPixel(referenceValue)}H${width}`}
          stroke={colors.text}
          strokeDasharray={[4, 4]}
        />
      ) : null}
    </ChartFrame>
  );
}
