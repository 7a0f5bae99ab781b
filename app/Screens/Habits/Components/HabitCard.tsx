import { ListCard } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { Tag } from '@Components/Tag';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { describeWeekdays } from '@Locales/describeWeekdays';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import type { HabitView } from '@UseCases/Habits/readHabits';
import { memo } from 'react';

import { WINDOW_CATEGORIES } from '../habitDisplay';
import { HabitWeek } from './HabitWeek';

export const HabitCard = memo(function HabitCard({
  view: { habit, days, streak, isEditable },
}: {
  view: HabitView;
}) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const showsStreakTag = !useIsNarrow() && isEditable && streak > 0;
  const restriction = t(habit.archived ? 'habits.archived' : 'habits.readOnlyShort');
  return (
    <ListCard>
      <ListRow
        category={
          habit.archived ? { icon: 'archive', tone: 'sky' } : WINDOW_CATEGORIES[habit.window]
        }
        title={habit.name}
        subtitle={
          isEditable
            ? joinDetails([
                t('habits.streak', { count: streak }),
                describeWeekdays(t, formatter, habit.weekdays),
              ])
            : restriction
        }
        badge={showsStreakTag && <Tag tone="orange" icon="flame" label={String(streak)} />}
        onPress={() => navigation.navigate('Habit', { habitId: habit.id })}
      />
      {!habit.archived && <HabitWeek habit={habit} days={days} isEditable={isEditable} />}
    </ListCard>
  );
});
