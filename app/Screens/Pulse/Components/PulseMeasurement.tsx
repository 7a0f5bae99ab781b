import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { ProgressRing } from '@Components/Charts/ProgressRing';
import { commonStyles } from '@Components/commonStyles';
import { Disclaimer } from '@Components/Disclaimer';
import { Icon } from '@Components/Icon';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { Column } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { useAppContext, useTheme, useTranslate } from '@Contexts/contexts';
import { MEASUREMENT_DURATION_MS } from '@Domain/Pulse/measurement';
import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import { SECOND_MS } from '@Domain/Time/units';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useCardContentWidth, useIsNarrow } from '@Hooks/useContentWidth';
import { useKeepAwake } from '@Hooks/useKeepAwake';
import type { FrameSourceProps } from '@Services/PulseCamera';
import { line } from 'd3-shape';
import { useState } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useMeasurement } from '../hooks/useMeasurement';

const WAVEFORM_HEIGHT = 80;
const WAVEFORM_SAMPLE_COUNT = 250;

function Waveform({ samples }: { samples: number[] }) {
  const t = useTranslate();
  const { colors, tones } = useTheme();
  const width = useCardContentWidth();
  const createLine = line<number>(
    (_, index) => width - ((samples.length - index) * width) / WAVEFORM_SAMPLE_COUNT,
    (sample) => WAVEFORM_HEIGHT * (0.5 - 0.45 * sample),
  );
  return (
    <Card accessible role="img" aria-label={t('pulse.waveform')}>
      <Svg width={width} height={WAVEFORM_HEIGHT}>
        <Path d={`M0 ${WAVEFORM_HEIGHT / 2}H${width}`} stroke={colors.border} strokeWidth={2} />
        <Path
          d={createLine(samples) ?? ''}
          fill="none"
          stroke={tones.red.fill}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Card>
  );
}

interface PulseMeasurementProps extends Pick<FrameSourceProps, 'onFailure'> {
  onComplete: (frames: PulseFrame[]) => void;
  onCancel: () => void;
}

/** The camera and the torch run only while this is mounted. */
export function PulseMeasurement({ onComplete, onFailure, onCancel }: PulseMeasurementProps) {
  const t = useTranslate();
  const { FrameSource } = useAppContext().pulseCamera;
  const [hasTorch, setHasTorch] = useState(true);
  const { phase, progress, waveform, isSignalWeak, addFrame } = useMeasurement(onComplete);
  const isMeasuring = phase === 'measuring' || phase === 'complete';
  const measuringHint = isSignalWeak ? 'weak' : 'measuring';
  const hint = isMeasuring ? measuringHint : phase;
  useKeepAwake();
  useAnnouncement(t(`pulse.hints.${hint}.title`));
  return (
    <Screen
      isImmediate
      title={t('pulse.title')}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <FrameSource
        shouldLockExposure={isMeasuring}
        onStart={(capabilities) => setHasTorch(capabilities.hasTorch)}
        onFrame={addFrame}
        onFailure={onFailure}
      />
      <Column align="center" justify="center" style={commonStyles.grow}>
        <ProgressRing
          progress={progress}
          size={useIsNarrow() ? 170 : 220}
          strokeWidth={12}
          tone="red"
        >
          <Icon name={isMeasuring ? 'heart' : 'finger-print'} size={36} color="red" />
          <Text preset="display" isCompact>
            {Math.ceil(((1 - progress) * MEASUREMENT_DURATION_MS) / SECOND_MS)}
          </Text>
          <Caption isCompact>{t('pulse.seconds')}</Caption>
        </ProgressRing>
        <Text
          role="heading"
          aria-live="polite"
          preset="heading"
          color={hint === 'weak' || hint === 'fingerLifted' ? 'amber' : 'text'}
          isCentered
        >
          {t(`pulse.hints.${hint}.title`)}
        </Text>
        <Text color="secondary" isCentered>
          {t(`pulse.hints.${hint}.message`)}
        </Text>
      </Column>
      {!hasTorch && (
        <Notice
          category={{ icon: 'flashlight', tone: 'amber' }}
          title={t('pulse.noTorchTitle')}
          message={t('pulse.noTorchMessage')}
        />
      )}
      <Waveform samples={waveform} />
      <Disclaimer />
    </Screen>
  );
}
