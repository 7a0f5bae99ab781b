import { BAND_STRENGTHS, describePeak } from '@Components/Charts/EnergyChart';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import { listEnergyBands } from '@Domain/Energy/energyCurve';
import type { LevelPoint } from '@Domain/Energy/energyLevel';
import type { LocalDate } from '@Domain/Time/localDate';
import { useQuery } from '@Hooks/useQuery';
import { type EnergyForecast, readEnergyForecast } from '@UseCases/Energy/readEnergyForecast';
import { area, curveMonotoneY } from 'd3-shape';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import {
  BLOCKS_LEFT,
  CURVE_LEFT,
  getScaleBounds,
  type TimelineScale,
  toOffset,
} from './timelineScale';

const CURVE_WIDTH = BLOCKS_LEFT - CURVE_LEFT - 8;
/** Half the time over which one band bends into the next. */
const BAND_EDGE_MIN = 5;

function listBandPoints({ curve, peakHeight }: EnergyForecast): LevelPoint[] {
  return listEnergyBands(curve).flatMap(({ start, end, band }) =>
    [start + BAND_EDGE_MIN, end - BAND_EDGE_MIN].map((minute) => ({
      minute,
      level: peakHeight * BAND_STRENGTHS[band],
    })),
  );
}

/** The energy curve, turned on its side. The free tier sees its three bands as steps. */
export function EnergyRibbon({ date, scale }: { date: LocalDate; scale: TimelineScale }) {
  const t = useTranslate();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const gradientId = useId();
  const forecast = useQuery(readEnergyForecast, date);
  const points = forecast.limitMin === null ? forecast.points : listBandPoints(forecast);
  const ribbon = area<LevelPoint>()
    .x0(CURVE_LEFT)
    .x1(({ level }) => CURVE_LEFT + (CURVE_WIDTH * level) / forecast.peakHeight)
    .y(({ minute }) => toOffset(scale, minute))
    .curve(curveMonotoneY);
  return (
    <View
      accessible
      role="img"
      aria-label={t('twin.chartSummary', { peak: describePeak(t, formatter, forecast) })}
      style={styles.ribbon}
    >
      <Svg width={BLOCKS_LEFT} height={toOffset(scale, getScaleBounds(scale).end)}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.04} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0.55} />
          </LinearGradient>
        </Defs>
        <Path d={ribbon(points) ?? ''} fill={`url(#${gradientId})`} />
        <Path
          d={ribbon.lineX1()(points) ?? ''}
          fill="none"
          stroke={colors.link}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ribbon: { width: BLOCKS_LEFT } });
