import { HOUR_MIN } from '@Domain/Time/units';
import type { Formatter, Metric } from '@Locales/createFormatter';
import { scaleLinear } from 'd3-scale';

import type { AxisLabel } from './ChartFrame';

const TICK_COUNT = 3;

/** Returns a scale with round ends and its labels. Durations are labelled in hours. */
export function createMetricAxis(
  formatter: Formatter,
  metric: Metric,
  values: number[],
  pixelRange: [number, number],
) {
  const isDuration = metric === 'sleepMin' || metric === 'focusMin';
  const unit = isDuration ? HOUR_MIN : 1;
  const lowest = Math.floor(Math.min(...values) / unit);
  const highest = Math.max(lowest + 1, Math.ceil(Math.max(...values) / unit));
  const scale = scaleLinear([lowest, highest], pixelRange).nice(TICK_COUNT);
  return {
    toPixel: (value: number) => scale(value / unit),
    labels: scale
      .ticks(TICK_COUNT)
      .filter(Number.isInteger)
      .map((tick): AxisLabel => ({
        position: scale(tick),
        text: isDuration ? formatter.formatHours(tick * unit) : formatter.formatInteger(tick),
      })),
  };
}

/** Returns the width that `labels` need beside the plot. */
export function estimateAxisWidth(labels: AxisLabel[]): number {
  return 8 + 7.5 * Math.max(...labels.map(({ text }) => text.length));
}
