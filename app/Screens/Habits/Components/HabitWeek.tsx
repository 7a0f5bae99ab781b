import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Caption } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import type { IconName } from '@Constants/categories';
import type { Theme } from '@Constants/theme';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import type { Habit } from '@Domain/Habits/habit';
import type { HabitDay } from '@Domain/Habits/habitDay';
import { useOptimisticValue } from '@Hooks/useOptimisticValue';
import { memoize } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangeHabitStatus } from '../hooks/useChangeHabitStatus';

const STATE_ICONS: Partial<Record<HabitDay['state'], IconName>> = {
  done: 'checkmark',
  skipped: 'play-skip-forward',
};

const getStateStyles = memoize(({ colors, tones }: Theme) =>
  StyleSheet.create({
    done: { backgroundColor: tones.green.fill },
    skipped: { backgroundColor: colors.field },
    missed: { borderWidth: 1.5, borderColor: colors.switchTrack },
    due: { borderWidth: 1.5, borderColor: tones.green.text },
    notDue: { backgroundColor: colors.switchTrack, transform: [{ scale: 0.18 }] },
  }),
);

interface HabitWeekProps {
  habit: Habit;
  days: HabitDay[];
  isEditable: boolean;
}

const DayButton = memo(function DayButton({
  habit,
  date,
  state: storedState,
  isEditable,
}: Omit<HabitWeekProps, 'days'> & HabitDay) {
  const t = useTranslate();
  const stateStyles = getStateStyles(useTheme());
  const { formatDate } = useFormatter();
  const changeStatus = useChangeHabitStatus(habit);
  const [state, changeState] = useOptimisticValue(storedState);
  const icon = STATE_ICONS[state];

  function toggleDone() {
    // Only the stored schedule tells which state an unticked day has.
    if (state === 'done') void changeStatus(date, 'open');
    else changeState('done', () => changeStatus(date, 'done'));
  }

  return (
    <Touchable
      isDimmed={false}
      role="checkbox"
      aria-label={`${habit.name}, ${formatDate(date, 'weekday')}, ${t(`habits.states.${state}`)}`}
      aria-checked={state === 'done'}
      accessibilityActions={[{ name: 'longpress', label: t('block.skip') }]}
      onAccessibilityAction={() => changeStatus(date, 'skipped')}
      disabled={!isEditable}
      onPress={toggleDone}
      onLongPress={() => changeStatus(date, 'skipped')}
      style={styles.day}
    >
      <View
        style={[
          styles.circle,
          commonStyles.centered,
          stateStyles[state],
          !isEditable && styles.dimmed,
        ]}
      >
        {icon && <Icon name={icon} size={15} color={state === 'done' ? 'onTone' : 'secondary'} />}
      </View>
      <Caption preset="small" isCompact>
        {formatDate(date, 'shortWeekday')}
      </Caption>
    </Touchable>
  );
});

/** The last days of a habit. A tap ticks or unticks a day, and a long press skips it. */
export function HabitWeek({ habit, days, isEditable }: HabitWeekProps) {
  return (
    <Row gap={0}>
      {days.map((day) => (
        <DayButton key={day.date} habit={habit} isEditable={isEditable} {...day} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 4 },
  dimmed: { opacity: 0.5 },
  circle: { width: 28, height: 28, borderRadius: 14 },
});
