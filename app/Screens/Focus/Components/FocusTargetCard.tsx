import { Card } from '@Components/Card';
import { calculateProgress, ProgressBar } from '@Components/Charts/ProgressBar';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { readFocusDay } from '@UseCases/Focus/readFocusDay';

export function FocusTargetCard() {
  const t = useTranslate();
  const { focusMin, targetMin } = useQuery(readFocusDay);
  return (
    <Card gap={8} accessible>
      <Row wrap gap={0} align="baseline" justify="space-between">
        <Caption>
          {t(targetMin > 0 && focusMin >= targetMin ? 'focus.targetReached' : 'focus.today')}
        </Caption>
        <Text preset="heading">
          {focusMin}
          <Caption>{t('units.minutes', { value: targetMin > 0 ? ` / ${targetMin}` : '' })}</Caption>
        </Text>
      </Row>
      <ProgressBar progress={calculateProgress(focusMin, targetMin)} tone="indigo" />
    </Card>
  );
}
