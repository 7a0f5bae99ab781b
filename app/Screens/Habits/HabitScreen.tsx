import { BusyButton } from '@Components/BusyButton';
import { Button, IconButton } from '@Components/Button';
import { Card, ListCard } from '@Components/Card';
import { Notice } from '@Components/Notice';
import { ScreenBody, ScreenFrame } from '@Components/Screen';
import { ChoiceSheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { StatRow, StatTile } from '@Components/StatTile';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import type { Habit } from '@Domain/Habits/habit';
import type { HabitDay } from '@Domain/Habits/habitDay';
import { useQuery } from '@Hooks/useQuery';
import { formatPercent } from '@Locales/formatPercent';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import type { ScreenRouteProps } from '@Routes/routeParams';
import type { AppContext } from '@UseCases/context';
import { deleteHabit, setHabitArchived } from '@UseCases/Habits/editHabits';
import { canActivateHabit, findEditableHabit } from '@UseCases/Habits/habitAccess';
import { readHabitHistory } from '@UseCases/Habits/readHabits';
import { StyleSheet, View } from 'react-native';

import { HabitWeek } from './Components/HabitWeek';
import { HistoryGrid } from './Components/HistoryGrid';
import { describeHabit } from './habitDisplay';
import { HabitSheet } from './HabitSheet';
import { useChangeHabitStatus } from './hooks/useChangeHabitStatus';

function HabitActions({
  habit,
  today,
  isEditable,
}: {
  habit: Habit;
  today: HabitDay;
  isEditable: boolean;
}) {
  const t = useTranslate();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const changeStatus = useChangeHabitStatus(habit);
  const canActivate = useQuery(canActivateHabit);

  function toggleArchived(context: AppContext) {
    if (habit.archived && !canActivate) navigation.navigate('Paywall', { source: 'habits' });
    else setHabitArchived(context, habit, !habit.archived);
  }

  function removeHabit(context: AppContext) {
    deleteHabit(context, habit);
    navigation.goBack();
  }

  const confirmation = (
    <ChoiceSheet
      title={t('habits.deleteTitle')}
      message={t('habits.deleteMessage')}
      choices={[{ label: t('habits.deleteConfirm'), variant: 'danger', onPress: removeHabit }]}
    />
  );
  return (
    <>
      {isEditable && today.state === 'due' && (
        <Button
          variant="secondary"
          icon="play-skip-forward-outline"
          label={t('habits.skipToday')}
          onPress={() => changeStatus(today.date, 'skipped')}
        />
      )}
      <Row align="stretch">
        <BusyButton
          fill
          variant="secondary"
          label={t(habit.archived ? 'habits.unarchive' : 'habits.archive')}
          onPress={toggleArchived}
        />
        <Button
          fill
          variant="danger"
          label={t('common.delete')}
          onPress={() => openSheet(confirmation)}
        />
      </Row>
    </>
  );
}

function HabitBody({ habitId }: { habitId: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const history = useQuery(readHabitHistory, habitId);
  if (history === null) return null;
  const { habit, isEditable, streak, bestStreak, completionPercent, days } = history;
  return (
    <ScreenBody>
      <View>
        <Text preset="title">{habit.name}</Text>
        <Caption>
          {joinDetails([
            habit.archived && t('habits.archived'),
            describeHabit(t, formatter, habit),
          ])}
        </Caption>
      </View>
      {!isEditable && !habit.archived && (
        <Notice
          category={CATEGORIES.premium}
          title={t('habits.readOnlyShort')}
          message={t('habits.readOnly')}
          action={{
            label: t('paywall.see'),
            onPress: () => navigation.navigate('Paywall', { source: 'habits' }),
          }}
        />
      )}
      <StatRow>
        <StatTile label={t('habits.currentStreak')} value={String(streak)} color="orange" />
        <StatTile label={t('habits.bestStreak')} value={String(bestStreak)} />
        <StatTile
          label={t('habits.completion')}
          value={formatPercent(t, completionPercent)}
          color="green"
        />
      </StatRow>
      <ListCard>
        <HabitWeek habit={habit} days={days.slice(-7)} isEditable={isEditable} />
        {isEditable && (
          <Caption preset="small" isCentered style={styles.hint}>
            {t('habits.correctionHint')}
          </Caption>
        )}
      </ListCard>
      <Card>
        <HistoryGrid days={days} />
      </Card>
      <HabitActions habit={habit} today={days[days.length - 1]} isEditable={isEditable} />
    </ScreenBody>
  );
}

export function HabitScreen({ route }: ScreenRouteProps<'Habit'>) {
  const t = useTranslate();
  const openSheet = useOpenSheet();
  const { habitId } = route.params;
  const editableHabit = useQuery(findEditableHabit, habitId);
  return (
    <ScreenFrame
      title={t('habits.one')}
      headerAction={
        editableHabit && (
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => openSheet(<HabitSheet habit={editableHabit} />)}
          />
        )
      }
    >
      <HabitBody habitId={habitId} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 16, paddingVertical: 6 } });
