import { Card } from '@Components/Card';
import { EnergyChart } from '@Components/Charts/EnergyChart';
import { calculateProgress, ProgressBar } from '@Components/Charts/ProgressBar';
import { Column, Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/layout';
import type { ToneName } from '@Constants/theme';
import { useOpenSheet, useTranslate } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useNavigation } from '@react-navigation/native';
import type { TodayOverview } from '@UseCases/Scores/readTodayOverview';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatteryGauge } from './BatteryGauge';
import { IntegritySheet } from './IntegritySheet';
import { HealthLine, SignalLine } from './SignalLine';

interface MeterProps {
  label: string;
  value: number;
  suffix?: string;
  progress: number;
  tone: ToneName;
  onPress: () => void;
}

function Meter({ label, value, suffix = '', progress, tone, onPress }: MeterProps) {
  return (
    <Touchable aria-label={`${label} ${value}${suffix}`} onPress={onPress} style={styles.meter}>
      <Row gap={0} align="baseline" justify="space-between" wrap>
        <Caption>{label}</Caption>
        <Text preset="heading">
          {value}
          <Caption>{suffix}</Caption>
        </Text>
      </Row>
      <ProgressBar progress={progress} tone={tone} />
    </Touchable>
  );
}

export function ScoreCard({
  overview,
  showsCurve,
}: {
  overview: TodayOverview;
  showsCurve: boolean;
}) {
  const t = useTranslate();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { openTab } = usePlanActions();
  const { battery, integrity, focusMin, goals, nowMin } = overview;
  const forecast = useDeferredValue(overview.forecast);
  const { focusTargetMin } = goals;
  const focusTarget = focusTargetMin > 0 ? ` / ${focusTargetMin}` : '';
  return (
    <Card gap={2} style={styles.card}>
      <Row gap={16}>
        <BatteryGauge value={battery.currentValue} />
        <Column fill gap={6}>
          <Meter
            label={t('metrics.integrity')}
            value={integrity.score}
            progress={integrity.score / 100}
            tone="teal"
            onPress={() => openSheet(<IntegritySheet />)}
          />
          <Meter
            label={t('metrics.focusMin')}
            value={focusMin}
            suffix={useIsNarrow() ? focusTarget : t('units.minutes', { value: focusTarget })}
            progress={calculateProgress(focusMin, focusTargetMin)}
            tone="indigo"
            onPress={() => openTab('Focus')}
          />
        </Column>
      </Row>
      {showsCurve && (
        <Touchable
          accessibilityHint={t('twin.title')}
          onPress={() => navigation.navigate('EnergyTwin')}
        >
          <EnergyChart forecast={forecast} height={52} markerMin={nowMin} />
        </Touchable>
      )}
      <View style={!showsCurve && styles.linesWithoutCurve}>
        <SignalLine overview={overview} />
        {!showsCurve && <HealthLine />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, paddingTop: 14, paddingBottom: 0 },
  meter: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 4 },
  linesWithoutCurve: { marginTop: 12 },
});
