import { BAND_STRENGTHS, describePeak } from '@Components/Charts/EnergyChart';
import { commonStyles } from '@Components/commonStyles';
import { Caption, Text } from '@Components/Text';
import { RADIUS, SCREEN_PADDING } from '@Constants/layout';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import { listEnergyBands } from '@Domain/Energy/energyCurve';
import type { LevelPoint } from '@Domain/Energy/energyLevel';
import { containsPoint } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';
import { HOUR_MIN } from '@Domain/Time/units';
import { useQuery } from '@Hooks/useQuery';
import { type EnergyForecast, readEnergyForecast } from '@UseCases/Energy/readEnergyForecast';
import { area, curveMonotoneY } from 'd3-shape';
import { range } from 'es-toolkit';
import { memo, useDeferredValue, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import {
  BLOCKS_LEFT,
  CURVE_LEFT,
  getScaleBounds,
  type TimelineScale,
  toOffset,
} from './timelineScale';

const CURVE_WIDTH = BLOCKS_LEFT - CURVE_LEFT - 8;
/** An hour label this close to the now label would be covered by it. */
const LABEL_CLEARANCE = 18;

/** The energy curve, turned on its side. The free tier sees its bands. */
function EnergyRibbon({ forecast, scale }: { forecast: EnergyForecast; scale: TimelineScale }) {
  const { colors, tones } = useTheme();
  const gradientId = useId();
  if (forecast.limitMin !== null) {
    return listEnergyBands(forecast.curve).map(({ start, end, band }) => (
      <Rect
        key={start}
        x={CURVE_LEFT + 2}
        y={toOffset(scale, start) + 1}
        width={(CURVE_WIDTH - 4) * BAND_STRENGTHS[band]}
        height={Math.max(0, toOffset(scale, end) - toOffset(scale, start) - 2)}
        rx={4}
        fill={tones.indigo.fill}
        opacity={0.12 + 0.3 * BAND_STRENGTHS[band]}
      />
    ));
  }
  const ribbon = area<LevelPoint>()
    .x0(CURVE_LEFT)
    .x1(({ level }) => CURVE_LEFT + (CURVE_WIDTH * level) / forecast.peakHeight)
    .y(({ minute }) => toOffset(scale, minute))
    .curve(curveMonotoneY);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.04} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.55} />
        </LinearGradient>
      </Defs>
      <Path d={ribbon(forecast.points) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={ribbon.lineX1()(forecast.points) ?? ''}
        fill="none"
        stroke={colors.link}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}

const HourLine = memo(function HourLine({
  minute,
  top,
  hasLabel,
}: {
  minute: number;
  top: number;
  hasLabel: boolean;
}) {
  const { colors } = useTheme();
  const { formatHour } = useFormatter();
  return (
    <View aria-hidden style={[styles.line, { top, backgroundColor: colors.border }]}>
      {hasLabel && (
        <Caption preset="small" isCompact style={styles.hour}>
          {formatHour(minute)}
        </Caption>
      )}
    </View>
  );
});

interface TimelineGridProps {
  date: LocalDate;
  scale: TimelineScale;
  /** Null unless `date` is today. */
  nowMin: number | null;
}

/** The hours, the energy and the now line behind the blocks. */
export function TimelineGrid({ date, scale, nowMin }: TimelineGridProps) {
  const t = useTranslate();
  const { tones } = useTheme();
  const formatter = useFormatter();
  const forecast = useQuery(readEnergyForecast, date);
  const ribbonScale = useDeferredValue(scale);
  const bounds = getScaleBounds(scale);
  const isNowVisible = nowMin !== null && containsPoint(bounds, nowMin);
  const nowOffset = isNowVisible ? toOffset(scale, nowMin) : -Infinity;
  return (
    <View style={[StyleSheet.absoluteFill, commonStyles.inert]}>
      {range(bounds.start, bounds.end + 1, HOUR_MIN).map((minute) => {
        const top = toOffset(scale, minute);
        return (
          <HourLine
            key={minute}
            minute={minute}
            top={top}
            hasLabel={Math.abs(top - nowOffset) > LABEL_CLEARANCE}
          />
        );
      })}
      <View
        accessible
        role="img"
        aria-label={t('twin.chartSummary', { peak: describePeak(t, formatter, forecast) })}
        style={styles.ribbon}
      >
        <Svg width={BLOCKS_LEFT} height={toOffset(scale, bounds.end)}>
          <EnergyRibbon forecast={forecast} scale={ribbonScale} />
        </Svg>
      </View>
      {isNowVisible && (
        <View
          style={[styles.line, styles.nowLine, { top: nowOffset, backgroundColor: tones.red.fill }]}
        >
          <View style={[styles.nowLabel, { backgroundColor: tones.red.fill }]}>
            <Text preset="small" color="onTone" isCompact>
              {formatter.formatMinute(nowMin)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: CURVE_LEFT, right: SCREEN_PADDING, height: 1 },
  hour: {
    position: 'absolute',
    top: -8,
    left: -CURVE_LEFT,
    width: CURVE_LEFT - 7,
    textAlign: 'right',
  },
  ribbon: { width: BLOCKS_LEFT },
  nowLine: { height: 2 },
  nowLabel: {
    position: 'absolute',
    top: -9,
    left: 8 - CURVE_LEFT,
    minWidth: 46,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
});
