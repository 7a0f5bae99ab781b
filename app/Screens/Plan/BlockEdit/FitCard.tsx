import { Card } from '@Components/Card';
import { BAND_STRENGTHS, EnergyChart } from '@Components/Charts/EnergyChart';
import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES, type Category } from '@Constants/categories';
import { GAP } from '@Constants/layout';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import { assessFit, type EnergyFit } from '@Domain/Energy/assessFit';
import { getBandDuring, listEnergyBands } from '@Domain/Energy/energyCurve';
import type { PlacementReason } from '@Domain/Plan/block';
import { type BlockInput, resolveInputInterval } from '@Domain/Plan/blockInput';
import { getLength, intersectIntervals, type Interval } from '@Domain/Time/interval';
import { useQuery } from '@Hooks/useQuery';
import { joinDetails } from '@Locales/joinDetails';
import { getDayFrame } from '@UseCases/Day/currentDay';
import { type EnergyForecast, readEnergyForecast } from '@UseCases/Energy/readEnergyForecast';
import { StyleSheet, View } from 'react-native';

const FIT_CATEGORIES: Record<EnergyFit, Category> = {
  peak: CATEGORIES.success,
  good: CATEGORIES.success,
  belowPeak: CATEGORIES.information,
  occupiesPeak: CATEGORIES.information,
  tooLow: CATEGORIES.warning,
  asleep: CATEGORIES.warning,
};

/** The free tier's stand-in for the curve: high, medium and low bands above the block's time. */
function BandStrip({ forecast, interval }: { forecast: EnergyForecast; interval: Interval }) {
  const { colors, tones } = useTheme();
  const { formatMinute } = useFormatter();
  const { waking, curve } = forecast;
  const marked = intersectIntervals(interval, waking);
  const toPercent = (minutes: number) => `${(100 * minutes) / getLength(waking)}%` as const;
  return (
    <Column gap={4}>
      <Row aria-hidden gap={2} align="flex-end">
        {listEnergyBands(curve).map((run) => (
          <View
            key={run.start}
            style={[
              styles.band,
              {
                flex: getLength(run),
                height: 30 * BAND_STRENGTHS[run.band],
                opacity: 0.2 + 0.5 * BAND_STRENGTHS[run.band],
                backgroundColor: tones.indigo.fill,
              },
            ]}
          />
        ))}
      </Row>
      <View
        style={[
          styles.marker,
          {
            left: toPercent(marked.start - waking.start),
            width: toPercent(getLength(marked)),
            backgroundColor: colors.text,
          },
        ]}
      />
      <Row justify="space-between">
        <Caption preset="small">{formatMinute(waking.start)}</Caption>

        <Caption preset="small">{formatMinute(waking.end)}</Caption>
      </Row>
    </Column>
  );
}

type FitCardProps = Pick<BlockInput, 'date' | 'startTime' | 'endTime' | 'demand' | 'type'> & {
  reason: PlacementReason | null;
};

/** Shows how well the chosen time suits the block's demand. */
export function FitCard({ date, demand, type, reason, startTime, endTime }: FitCardProps) {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const forecast = useQuery(readEnergyForecast, date);
  const interval = resolveInputInterval(useQuery(getDayFrame, date), { startTime, endTime });
  const fit = assessFit(forecast.curve, forecast.waking, interval, { demand, type });
  const details = joinDetails([
    forecast.limitMin !== null && t(`twin.bands.${getBandDuring(forecast.curve, interval)}`),
    reason !== null && fit !== 'peak' && t(`block.reasons.${reason}`),
  ]);
  return (
    <Card gap={6} style={styles.card}>
      <Row gap={8}>
        <Icon name={FIT_CATEGORIES[fit].icon} size={18} color={FIT_CATEGORIES[fit].tone} />
        <View style={commonStyles.fill}>
          <Text preset="label">
            {t(`block.fits.${fit}`, {
              duration: formatDuration(
                getLength(intersectIntervals(interval, forecast.curve.peak)),
              ),
            })}
          </Text>
          {details !== '' && <Caption>{details}</Caption>}
        </View>
      </Row>
      {forecast.limitMin === null ? (
        <EnergyChart
          forecast={forecast}
          height={46}
          highlight={interval}
          markerMin={interval.start}
        />
      ) : (
        <BandStrip forecast={forecast} interval={interval} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: GAP },
  band: { borderRadius: 4 },
  marker: { height: 4, borderRadius: 2 },
});
