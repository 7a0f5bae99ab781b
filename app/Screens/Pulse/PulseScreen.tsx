import { BusyButton } from '@Components/BusyButton';
import { commonStyles } from '@Components/commonStyles';
import { Disclaimer } from '@Components/Disclaimer';
import { EmptyState } from '@Components/EmptyState';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { Column } from '@Components/Stack';
import { Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { estimatePulse, type PulseEstimate } from '@Domain/Pulse/estimatePulse';
import { useDeviceQuery } from '@Hooks/useDeviceQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { useIsFocused } from '@react-navigation/native';
import type { PermissionStatus } from '@Services/PermissionStatus';
import type { AppContext } from '@UseCases/context';
import { useState } from 'react';

import { FingerIllustration } from './Components/FingerIllustration';
import { PulseHistory } from './Components/PulseHistory';
import { PulseMeasurement } from './Components/PulseMeasurement';
import { PulseResult } from './Components/PulseResult';

function fetchCameraPermission({ pulseCamera }: AppContext): Promise<PermissionStatus> {
  return pulseCamera.getPermission();
}

type PulseStage =
  | { name: 'opening' | 'idle' | 'measuring' }
  | { name: 'noCamera' | 'interrupted' }
  | { name: 'result'; estimate: PulseEstimate };

export function PulseScreen() {
  const t = useTranslate();
  const runAction = useRunAction();
  const isFocused = useIsFocused();
  const { data: permission, reloadQuery } = useDeviceQuery(fetchCameraPermission);
  const [stage, setStage] = useState<PulseStage>({ name: 'opening' });
  const resetStage = () => setStage({ name: 'idle' });
  // Another screen on top, such as one opened by a notification, turns the camera off.
  if (!isFocused && stage.name === 'measuring') setStage({ name: 'interrupted' });

  async function startMeasuring({ pulseCamera }: AppContext) {
    if ((await pulseCamera.requestPermission()) === 'granted') setStage({ name: 'measuring' });
    reloadQuery();
  }

  const retryMeasuring = () => runAction(startMeasuring);

  if (stage.name === 'measuring')
    return (
      <PulseMeasurement
        onComplete={(frames) => setStage({ name: 'result', estimate: estimatePulse(frames) })}
        onFailure={(name) => setStage({ name })}
        onCancel={resetStage}
      />
    );
  if (stage.name === 'result')
    return <PulseResult estimate={stage.estimate} onRetry={retryMeasuring} onClose={resetStage} />;

  const failure = stage.name === 'noCamera' || stage.name === 'interrupted' ? stage.name : null;
  const problem = permission === 'denied' ? 'denied' : failure;
  const remedies = {
    denied: {
      label: t('common.openSettings'),
      onPress: () => runAction(({ device }) => device.openAppSettings()),
    },
    noCamera: undefined,
    interrupted: { label: t('common.tryAgain'), onPress: retryMeasuring },
  };
  return (
    <Screen
      isImmediate={stage.name !== 'opening'}
      title={t('pulse.title')}
      footer={
        problem === null && (
          <BusyButton
            variant="red"
            icon="heart"
            label={t('pulse.start')}
            onPress={startMeasuring}
          />
        )
      }
    >
      {problem === null ? (
        <Column align="center" justify="center" gap={8} style={commonStyles.grow}>
          <FingerIllustration />
          <Text role="heading" preset="heading" isCentered>
            {t('pulse.introTitle')}
          </Text>
          <Text color="secondary" isCentered>
            {t('pulse.introMessage')}
          </Text>
        </Column>
      ) : (
        <EmptyState
          category={{ icon: 'camera', tone: 'red' }}
          title={t(`pulse.problems.${problem}.title`)}
          message={t(`pulse.problems.${problem}.message`)}
          action={remedies[problem]}
        />
      )}
      {permission === 'undetermined' && (
        <Notice
          category={CATEGORIES.privacy}
          title={t('pulse.permissionTitle')}
          message={t('pulse.permissionMessage')}
        />
      )}
      <PulseHistory />
      <Disclaimer />
    </Screen>
  );
}
