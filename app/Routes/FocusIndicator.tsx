import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '@Constants/layout';
import { useTheme, useTranslate } from '@Contexts/contexts';
import type { ActiveSession } from '@Domain/Focus/activeSession';
import { useCountdown } from '@Hooks/useCountdown';
import { useAppSelector } from '@Store/store';
import { StyleSheet } from 'react-native';

function IndicatorPill({ session, onPress }: { session: ActiveSession; onPress: () => void }) {
  const t = useTranslate();
  const { tones, colors } = useTheme();
  const { text } = useCountdown(session);
  return (
    <Touchable
      aria-label={t('focus.indicator', { time: text })}
      onPress={onPress}
      style={[
        styles.pill,
        { backgroundColor: tones.indigo.fill, boxShadow: `0 2px 10px ${colors.shadow}` },
      ]}
    >
      <Icon name={session.isPaused ? 'pause' : 'timer'} size={18} color="onTone" />
      <Text preset="label" color="onTone" isCompact style={styles.time}>
        {text}
      </Text>
    </Touchable>
  );
}

/** Shows the session in progress above the tab bar. */
export function FocusIndicator({ onPress }: { onPress: () => void }) {
  const session = useAppSelector(({ focus }) => focus.activeSession);
  return session && <IndicatorPill session={session} onPress={onPress} />;
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 0,
    left: SCREEN_PADDING,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  time: { fontVariant: ['tabular-nums'] },
});
