import { Card } from '@Components/Card';
import { DayChart } from '@Components/Charts/DayChart';
import { Row } from '@Components/Stack';
import { Tag } from '@Components/Tag';
import { Caption, Text } from '@Components/Text';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { readCaffeineForecast } from '@UseCases/Intake/readTodayIntake';
import { View } from 'react-native';

const MIN_CHART_MG = 100;

export function CaffeineCard() {
  const t = useTranslate();
  const { formatMetric, formatMinute } = useFormatter();
  const { waking, points, cutoffMin, nowMin, nowMg, bedtimeMg } = useQuery(readCaffeineForecast);
  const summary = t('intake.atBedtime', { amount: formatMetric('caffeine', bedtimeMg) });
  const hasCaffeine = points.some(({ level }) => level >= 1);
  return (
    <Card gap={8}>
      <Row wrap gap={8} align="flex-start" justify="space-between">
        <View>
          <Caption>{t('intake.inBody')}</Caption>
          <Text preset="heading">{formatMetric('caffeine', nowMg)}</Text>
        </View>
        <Tag
          tone="orange"
          icon="time"
          label={t('intake.cutoffAt', { time: formatMinute(cutoffMin) })}
        />
      </Row>
      {hasCaffeine && (
        <DayChart
          summary={summary}
          height={90}
          tone="orange"
          domain={waking}
          levelRange={[-10, Math.max(MIN_CHART_MG, ...points.map(({ level }) => level))]}
          points={points}
          highlight={{ start: cutoffMin, end: waking.end }}
          markerMin={nowMin}
        />
      )}
      <Caption>
        {hasCaffeine ? `${summary}. ${t('intake.halfLife')}` : t('settings.caffeineHint')}
      </Caption>
    </Card>
  );
}
