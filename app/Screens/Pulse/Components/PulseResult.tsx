import { BusyButton } from '@Components/BusyButton';
import { Button } from '@Components/Button';
import { ProgressRing } from '@Components/Charts/ProgressRing';
import { commonStyles } from '@Components/commonStyles';
import { Disclaimer } from '@Components/Disclaimer';
import { EmptyState } from '@Components/EmptyState';
import { Icon } from '@Components/Icon';
import { Screen } from '@Components/Screen';
import { Column } from '@Components/Stack';
import { Tag } from '@Components/Tag';
import { Caption, Text } from '@Components/Text';
import { showToast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useTranslate } from '@Contexts/contexts';
import type { PulseEstimate } from '@Domain/Pulse/estimatePulse';
import type { AppContext } from '@UseCases/context';
import { logPulse } from '@UseCases/Pulse/pulseReadings';
import { useEffect } from 'react';

const QUALITY_CATEGORIES = {
  good: CATEGORIES.success,
  fair: CATEGORIES.warning,
  poor: CATEGORIES.error,
};

interface PulseResultProps {
  estimate: PulseEstimate;
  onRetry: () => void;
  onClose: () => void;
}

export function PulseResult({ estimate: { bpm, quality }, onRetry, onClose }: PulseResultProps) {
  const t = useTranslate();
  const { device } = useAppContext();
  const isPoor = quality === 'poor';
  useEffect(() => device.playHaptic(isPoor ? 'warning' : 'success'), [device, isPoor]);

  function saveReading(context: AppContext, measuredBpm: number) {
    logPulse(context, measuredBpm, quality);
    showToast({ message: t('pulse.saved') });
    onClose();
  }

  return (
    <Screen
      isImmediate
      title={t('pulse.title')}
      footer={
        <>
          {isPoor && <Button variant="red" label={t('common.tryAgain')} onPress={onRetry} />}
          {bpm !== null && (
            <BusyButton
              variant={isPoor ? 'secondary' : 'red'}
              label={t(isPoor ? 'pulse.saveAnyway' : 'common.save')}
              onPress={(context) => saveReading(context, bpm)}
            />
          )}
          <Button isSmall variant="text" label={t('common.discard')} onPress={onClose} />
        </>
      }
    >
      {bpm === null ? (
        <EmptyState
          category={CATEGORIES.pulse}
          title={t('pulse.notFoundTitle')}
          message={t('pulse.notFoundMessage')}
        />
      ) : (
        <Column align="center" justify="center" style={commonStyles.grow}>
          <ProgressRing progress={isPoor ? 0 : 1} size={220} strokeWidth={12} tone="red">
            <Icon name="heart" size={28} color="red" />
            <Text preset="timer" color={isPoor ? 'secondary' : 'text'} isCompact>
              {Math.round(bpm)}
            </Text>
            <Caption isCompact>{t('pulse.beatsPerMinute')}</Caption>
          </ProgressRing>
          <Tag {...QUALITY_CATEGORIES[quality]} label={t(`pulse.qualities.${quality}`)} />
          <Text color="secondary" isCentered>
            {t(`pulse.qualityHints.${quality}`)}
          </Text>
        </Column>
      )}
      <Disclaimer />
    </Screen>
  );
}
