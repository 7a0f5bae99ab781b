import { BusyButton } from '@Components/BusyButton';
import { IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { EmptyState } from '@Components/EmptyState';
import { ScreenBody, ScreenFrame, useBottomClearance } from '@Components/Screen';
import { Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { GAP } from '@Constants/layout';
import { useOpenSheet, useTranslate } from '@Contexts/contexts';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery, useToday } from '@Hooks/useQuery';
import { readTaskGroups } from '@UseCases/Tasks/readTaskGroups';
import { SectionList, StyleSheet } from 'react-native';

import { RapidEntry } from './Components/RapidEntry';
import { TaskRow } from './Components/TaskRow';
import { TaskSheet } from './TaskSheet';

function TasksBody() {
  const t = useTranslate();
  const { rebuildPlan } = usePlanActions();
  const today = useToday();
  const sections = useQuery(readTaskGroups);
  const bottomClearance = useBottomClearance();
  const hasOpenTasks = sections.some(({ group }) => group !== 'completed');
  return (
    <ScreenBody
      hasOwnScroll
      footer={
        hasOpenTasks && (
          <BusyButton icon="sync" label={t('tasks.planDay')} onPress={() => rebuildPlan(today)} />
        )
      }
    >
      <RapidEntry />
      <SectionList
        sections={sections}
        keyExtractor={({ task }) => task.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={[
          commonStyles.grow,
          commonStyles.inset,
          { paddingBottom: hasOpenTasks ? GAP : bottomClearance },
        ]}
        renderSectionHeader={({ section }) => (
          <Text role="heading" preset="headline" style={styles.heading}>
            {t(`tasks.groups.${section.group}`)}
          </Text>
        )}
        renderItem={({ item }) => <TaskRow view={item} today={today} />}
        ListEmptyComponent={
          <EmptyState
            category={CATEGORIES.task}
            title={t('tasks.emptyTitle')}
            message={t('tasks.emptyMessage')}
          />
        }
      />
    </ScreenBody>
  );
}

export function TasksScreen() {
  const t = useTranslate();
  const openSheet = useOpenSheet();
  return (
    <ScreenFrame
      title={t('tasks.title')}
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('tasks.new')}
          onPress={() => openSheet(<TaskSheet />)}
        />
      }
    >
      <TasksBody />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 8 } });
