import { commonStyles } from '@Components/commonStyles';
import { Caption, Text } from '@Components/Text';
import { RADIUS, SCREEN_PADDING } from '@Constants/layout';
import { useFormatter, useTheme } from '@Contexts/contexts';
import { containsPoint } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';
import { HOUR_MIN } from '@Domain/Time/units';
import { range } from 'es-toolkit';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { EnergyRibbon } from './EnergyRibbon';
import { CURVE_LEFT, getScaleBounds, type TimelineScale, toOffset } from './timelineScale';

/** An hour label this close to the now label would be covered by it. */
const LABEL_CLEARANCE = 18;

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
  const { tones } = useTheme();
  const formatter = useFormatter();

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
      <EnergyRibbon date={date} scale={ribbonScale} />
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
