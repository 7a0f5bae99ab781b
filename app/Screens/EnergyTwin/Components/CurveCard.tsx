import { Card } from '@Components/Card';
import { describePeak, EnergyChart } from '@Components/Charts/EnergyChart';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import type { IconName } from '@Constants/categories';
import type { ColorName } from '@Constants/theme';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { classifyEnergy, getEnergyAt } from '@Domain/Energy/energyCurve';
import { toEnergyLevel } from '@Domain/Energy/energyLevel';
import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { normalizeRating } from '@Domain/Scores/recovery';
import { roundToStep } from '@Domain/Time/rounding';
import { HOUR_MIN } from '@Domain/Time/units';
import { useQuery } from '@Hooks/useQuery';
import { getNowMin } from '@UseCases/Day/currentDay';
import { type EnergyForecast, readForecastBasis } from '@UseCases/Energy/readEnergyForecast';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

function LegendItem({ icon, color, label }: { icon: IconName; color: ColorName; label: string }) {
  return (
    <Row gap={4}>
      <Icon name={icon} size={icon === 'ellipse' ? 9 : 16} color={color} />
      <Caption preset="small">{label}</Caption>
    </Row>
  );
}

interface CurveCardProps {
  forecast: EnergyForecast;
  basis: ReturnType<typeof readForecastBasis>;
  isToday: boolean;
}

export function CurveCard({ forecast, basis, isToday }: CurveCardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const nowMin = useQuery(getNowMin);
  const [scrubMin, setScrubMin] = useState<number | null>(null);
  const { curve, waking, limitMin, peakHeight } = forecast;
  const lastVisibleMin = limitMin ?? waking.end;
  const dots = basis.ratings.map(({ hour, energy }) => ({
    minute: hour * HOUR_MIN,
    level: toEnergyLevel(normalizeRating(energy), peakHeight),
  }));
  return (
    <Card gap={8}>
      <View aria-live="polite">
        <Caption>
          {scrubMin === null ? t('twin.peakWindow') : formatter.formatMinute(scrubMin)}
        </Caption>
        <Text preset="figure" isCompact>
          {scrubMin === null
            ? describePeak(t, formatter, forecast)
            : t(`twin.bands.${classifyEnergy(getEnergyAt(curve, scrubMin))}`)}
        </Text>
      </View>
      <EnergyChart
        forecast={forecast}
        height={170}
        referencePoints={basis.usualPoints}
        dots={dots}
        markerMin={scrubMin ?? (isToday ? nowMin : undefined)}
        onScrub={
          lastVisibleMin > waking.start
            ? (minute) => setScrubMin(Math.min(lastVisibleMin, roundToStep(minute, SLOT_MIN)))
            : undefined
        }
      />
      <Row wrap style={styles.legend}>
        <LegendItem
          icon="remove"
          color="indigo"
          label={t(isToday ? 'common.today' : 'common.tomorrow')}
        />
        <LegendItem icon="ellipsis-horizontal" color="secondary" label={t('twin.usual')} />
        {dots.length > 0 && (
          <LegendItem icon="ellipse" color="amber" label={t('twin.yourRatings')} />
        )}
        {limitMin !== null && (
          <LegendItem
            icon="lock-closed"
            color="secondary"
            label={t('twin.blurredAfter', { time: formatter.formatMinute(limitMin) })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: 4 } });
