import { type Action, IconButton } from '@Components/Button';
import { Card } from '@Components/Card';
import { calculateProgress, ProgressBar } from '@Components/Charts/ProgressBar';
import { commonStyles } from '@Components/commonStyles';
import { EmptyState } from '@Components/EmptyState';
import { ScreenFrame, useBottomClearance } from '@Components/Screen';
import { Text } from '@Components/Text';
import { UpgradePrompt } from '@Components/UpgradePrompt';
import { CATEGORIES } from '@Constants/categories';
import { useOpenSheet, useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { useNavigation } from '@react-navigation/native';
import { canActivateHabit } from '@UseCases/Habits/habitAccess';
import { countHabits, listHabitViews, readTodayHabitProgress } from '@UseCases/Habits/readHabits';
import { sortBy } from 'es-toolkit';
import { FlatList, useWindowDimensions } from 'react-native';

import { HabitCard } from './Components/HabitCard';
import { HabitSheet } from './HabitSheet';

// Estimates that size the first render to the viewport.
const LIST_TOP = 183;
const CARD_PITCH = 131;

function HabitList({ canAdd, addAction }: { canAdd: boolean; addAction: Action }) {
  const t = useTranslate();
  const views = useQuery(listHabitViews);
  const progress = useQuery(readTodayHabitProgress);
  const bottomClearance = useBottomClearance();
  const { height } = useWindowDimensions();
  const progressCard = (
    <Card gap={8}>
      <Text preset="headline">{t('habits.todayProgress', { ...progress })}</Text>
      <ProgressBar
        progress={calculateProgress(progress.doneCount, progress.dueCount)}
        tone="green"
      />
    </Card>
  );
  return (
    <FlatList
      data={sortBy(views, [({ habit }) => habit.archived])}
      keyExtractor={({ habit }) => habit.id}
      renderItem={({ item }) => <HabitCard view={item} />}
      initialNumToRender={Math.ceil((height - LIST_TOP) / CARD_PITCH)}
      maxToRenderPerBatch={3}
      windowSize={2}
      contentContainerStyle={[commonStyles.scrollContent, { paddingBottom: bottomClearance }]}
      ListHeaderComponent={progress.dueCount > 0 ? progressCard : null}
      ListFooterComponent={canAdd ? null : <UpgradePrompt name="habits" />}
      ListEmptyComponent={
        <EmptyState
          category={CATEGORIES.habits}
          title={t('habits.emptyTitle')}
          message={t('habits.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}

export function HabitsScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const habitCount = useQuery(countHabits);
  const canAdd = useQuery(canActivateHabit);
  const addAction = {
    label: t('habits.add'),
    onPress: () =>
      canAdd ? openSheet(<HabitSheet />) : navigation.navigate('Paywall', { source: 'habits' }),
  };
  return (
    <ScreenFrame
      title={t('habits.title')}
      headerAction={habitCount > 0 && <IconButton icon="add" {...addAction} />}
    >
      <HabitList canAdd={canAdd} addAction={addAction} />
    </ScreenFrame>
  );
}
