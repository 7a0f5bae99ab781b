import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import type { EnergyBand } from '@Domain/Energy/energyCurve';
import type { Formatter } from '@Locales/createFormatter';
import type { EnergyForecast } from '@UseCases/Energy/readEnergyForecast';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { DayChart, type DayChartProps } from './DayChart';

type EnergyChartProps = Pick<
  DayChartProps,
  'height' | 'referencePoints' | 'dots' | 'highlight' | 'markerMin' | 'onScrub'
> & { forecast: EnergyForecast };

/** The relative size at which each energy band is drawn. */
export const BAND_STRENGTHS: Record<EnergyBand, number> = { high: 1, medium: 0.62, low: 0.28 };

/** Describes the peak without revealing what the free tier blurs. */
export function describePeak(
  t: TFunction,
  { formatInterval, formatMinute }: Formatter,
  { curve, limitMin }: EnergyForecast,
): string {
  const { peak } = curve;
  if (limitMin === null || peak.end <= limitMin) return formatInterval(peak);
  return peak.start < limitMin
    ? t('twin.peakFrom', { time: formatMinute(peak.start) })
    : t('twin.peakAfter', { time: formatMinute(limitMin) });
}

export function EnergyChart({ forecast, ...chartProps }: EnergyChartProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const levels = [...forecast.points, ...(chartProps.referencePoints ?? [])].map(
    ({ level }) => level,
  );
  return (
    <View>
      <DayChart
        summary={t('twin.chartSummary', { peak: describePeak(t, formatter, forecast) })}
        tone="indigo"
        domain={forecast.waking}
        levelRange={[0.6 * Math.min(...levels), Math.max(...levels)]}
        points={forecast.points}
        highlight={forecast.curve.peak}
        blurAfterMin={forecast.limitMin}
        {...chartProps}
      />
      {forecast.limitMin !== null && (
        <View aria-hidden style={[styles.lock, commonStyles.inert]}>
          <Icon name="lock-closed" size={14} color="secondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lock: { position: 'absolute', top: 6, right: 6 } });
