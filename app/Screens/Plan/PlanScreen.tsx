import { Button, IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { DeferredMount } from '@Components/DeferredMount';
import { Screen } from '@Components/Screen';
import { TabHeader } from '@Components/TabHeader';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useQuery, useToday } from '@Hooks/useQuery';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import type { ScreenRouteProps } from '@Routes/routeParams';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import { countOpenTasks } from '@UseCases/Tasks/readTaskGroups';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { BlockSheet } from './BlockEdit/BlockSheet';
import { DateStrip } from './Components/DateStrip';
import { EmptyDayHint } from './Components/EmptyDayHint';
import { RebuildBar } from './Components/RebuildBar';
import { useSelectedDate } from './hooks/useSelectedDate';
import { TimelineView } from './Timeline/TimelineView';

export function PlanScreen({ route }: ScreenRouteProps<'Plan'>) {
  const t = useTranslate();
  const { formatDate, formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today, route.params);
  const timeline = useQuery(readTimeline, date);
  const deferredTimeline = useDeferredValue(timeline);
  // Another date replaces every tile, so the header and the date strip change first.
  const shownTimeline = deferredTimeline.schedule.frame.date === date ? timeline : deferredTimeline;
  const openTaskCount = useQuery(countOpenTasks);

  return (
    <Screen
      hasOwnScroll
      header={
        <TabHeader
          overline={formatDate(date, 'dayMonth')}
          title={formatRelativeDate(date, today, 'weekday')}
        >
          <Button
            isSmall
            variant="secondary"
            icon={isNarrow ? undefined : 'list'}
            label={joinDetails([t('tasks.title'), !isNarrow && String(openTaskCount)])}
            onPress={() => navigation.navigate('Tasks')}
          />
          <IconButton
            isFilled
            icon="add"
            label={t('plan.addBlock')}
            onPress={() => openSheet(<BlockSheet date={date} />)}
          />
        </TabHeader>
      }
    >
      <DeferredMount>
        <DateStrip today={today} selectedDate={date} onSelect={selectDate} />
        <RebuildBar timeline={timeline} />
        <View style={commonStyles.fill}>
          <TimelineView timeline={shownTimeline} today={today} />
          {shownTimeline.views.length + shownTimeline.busyTimes.length === 0 && (
            <EmptyDayHint isPast={shownTimeline.isPast} />
          )}
        </View>
      </DeferredMount>
    </Screen>
  );
}
