import type { ToneName } from '@Constants/theme';
import { useFormatter, useTheme } from '@Contexts/contexts';
import type { LevelPoint } from '@Domain/Energy/energyLevel';
import { intersectIntervals, type Interval } from '@Domain/Time/interval';
import { ceilToStep } from '@Domain/Time/rounding';
import { HOUR_MIN } from '@Domain/Time/units';
import { useCardContentWidth } from '@Hooks/useContentWidth';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { clamp, range } from 'es-toolkit';
import { useId } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { ChartFrame } from './ChartFrame';
import { clipPoints, interpolatePoint } from './levelPoints';

const LABEL_STEP_MIN = 4 * HOUR_MIN;
/** Stacked translucent strokes blur the line the same way on both platforms. */
const BLUR_STROKE_SHARES = [0.15, 0.3, 0.45, 0.6, 0.75, 0.88, 1];

export interface DayChartProps {
  summary: string;
  height: number;
  tone: ToneName;
  domain: Interval;
  levelRange: [number, number];
  points: LevelPoint[];
  /** Drawn as a dashed line. */
  referencePoints?: LevelPoint[];
  dots?: LevelPoint[];
  highlight?: Interval;
  markerMin?: number;
  blurAfterMin?: number | null;
  onScrub?: (minute: number) => void;
}

/** A level over the hours of one day. */
export function DayChart({
  summary,
  height,
  tone,
  domain,
  levelRange,
  points,
  referencePoints = [],
  dots = [],
  highlight,
  markerMin,
  blurAfterMin,
  onScrub,
}: DayChartProps) {
  const { colors, tones } = useTheme();
  const { formatHour } = useFormatter();
  const width = useCardContentWidth();
  const gradientId = useId();
  const { fill, text: stroke } = tones[tone];
  const blurRadius = clamp(height / 7, 9, 20);

  const x = scaleLinear([domain.start, domain.end], [6, width - 6]).clamp(true);
  const y = scaleLinear(levelRange, [height, blurRadius]).clamp(true);
  const createLine = line<LevelPoint>(
    ({ minute }) => x(minute),
    ({ level }) => y(level),
  ).curve(curveMonotoneX);
  const createArea = area<LevelPoint>(createLine.x(), height, createLine.y()).curve(curveMonotoneX);
  const sharp = {
    start: domain.start,
    end: clamp(blurAfterMin ?? domain.end, domain.start, domain.end),
  };
  const sharpPoints = clipPoints(points, sharp);
  const areaPath = createArea(sharpPoints);
  const highlightPath =
    highlight && createArea(clipPoints(points, intersectIntervals(highlight, sharp)));
  const blurredPath = createLine(
    clipPoints(points, { start: sharp.end, end: x.invert(width - blurRadius) }),
  );
  const marker =
    markerMin !== undefined &&
    markerMin >= sharp.start &&
    markerMin <= sharp.end &&
    interpolatePoint(points, markerMin);
  const labelMinutes = range(
    ceilToStep(domain.start + 30, 2 * HOUR_MIN),
    domain.end - 30,
    LABEL_STEP_MIN,
  );

  return (
    <ChartFrame
      summary={summary}
      width={width}
      height={height}
      xLabels={labelMinutes.map((minute) => ({ position: x(minute), text: formatHour(minute) }))}
      onTouch={onScrub && ((touchX) => onScrub(x.invert(touchX)))}
    >
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          <Stop offset={0} stopColor={fill} stopOpacity={0.6} />
          <Stop offset={1} stopColor={fill} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {areaPath && <Path d={areaPath} fill={`url(#${gradientId})`} opacity={0.35} />}
      {highlightPath && <Path d={highlightPath} fill={`url(#${gradientId})`} />}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={createLine(clipPoints(referencePoints, sharp)) ?? ''}
          stroke={colors.secondary}
          strokeWidth={1.5}
          strokeDasharray={[2, 5]}
        />
        {blurredPath &&
          BLUR_STROKE_SHARES.map((share) => (
            <Path
              key={share}
              d={blurredPath}
              stroke={stroke}
              strokeWidth={2 * blurRadius * share}
              strokeOpacity={0.035}
            />
          ))}
        <Path d={createLine(sharpPoints) ?? ''} stroke={stroke} strokeWidth={2.5} />
      </G>
      {dots.map((dot, index) => (
        <Circle key={index} cx={x(dot.minute)} cy={y(dot.level)} r={4} fill={tones.amber.text} />
      ))}
      {marker && (
        <>
          <Line
            x1={x(marker.minute)}
            x2={x(marker.minute)}
            y1={y(marker.level)}
            y2={height}
            stroke={colors.secondary}
          />
          <Circle
            cx={x(marker.minute)}
            cy={y(marker.level)}
            r={5}
            fill={colors.onPrimary}
            stroke={colors.primary}
            strokeWidth={2.5}
          />
        </>
      )}
    </ChartFrame>
  );
}
