import { ProgressRing } from '@Components/Charts/ProgressRing';
import { commonStyles } from '@Components/commonStyles';
import { Disclaimer } from '@Components/Disclaimer';
import { Sheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { useTranslate } from '@Contexts/contexts';
import type { PropsWithChildren } from 'react';

interface ScoreSheetProps extends PropsWithChildren {
  metric: 'bodyBattery' | 'integrity';
  value: number;
  /** What would raise the score. */
  advice: string;
}

/** A score with its parts as `children`. */
export function ScoreSheet({ metric, value, advice, children }: ScoreSheetProps) {
  const t = useTranslate();
  return (
    <Sheet title={t(`metrics.${metric}`)} footer={<Disclaimer />}>
      <Row gap={16}>
        <ProgressRing progress={value / 100} size={84} strokeWidth={8}>
          <Text preset="figure" isCompact>
            {value}
          </Text>
        </ProgressRing>
        <Text style={commonStyles.fill}>{advice}</Text>
      </Row>
      {children}
    </Sheet>
  );
}
