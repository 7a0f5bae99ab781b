import { ProgressRing } from '@Components/Charts/ProgressRing';
import { Caption } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MOTION_MS } from '@Constants/layout';
import { TEXT_PRESETS } from '@Constants/typography';
import { useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import { StyleSheet, View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

import { BatterySheet } from './BatterySheet';

const ROLL_ANIMATION = { duration: MOTION_MS };
const DIGIT_PROPS = { allowFontScaling: false };

export function BatteryGauge({ value }: { value: number }) {
  const t = useTranslate();
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  return (
    <Touchable
      aria-label={`${t('metrics.bodyBattery')} ${value}`}
      onPress={() => openSheet(<BatterySheet />)}
      style={styles.gauge}
    >
      <ProgressRing isGauge progress={value / 100} size={128} strokeWidth={11}>
        <View aria-hidden>
          <AnimatedRollingNumber
            value={value}
            spinningAnimationConfig={ROLL_ANIMATION}
            numberTextProps={DIGIT_PROPS}
            textStyle={[TEXT_PRESETS.display, styles.digit, { color: colors.text }]}
          />
        </View>
        <Caption preset="small" isCompact style={styles.label}>
          {t('metrics.bodyBattery')}
        </Caption>
      </ProgressRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The open quarter of the gauge needs no room below it.
  gauge: { marginBottom: -16 },
  digit: { fontVariant: ['tabular-nums'] },
  label: { marginTop: -4 },
});
