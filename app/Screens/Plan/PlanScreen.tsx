import { Button, IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { DeferredMount } from '@Components/DeferredMount';
import { Screen } from '@Components/Screen';
import { TabHeader } from '@Components/TabHeader';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import type { LocalDate } from '@Domain/Time/localDate';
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

interface DayPlanViewProps {
  date: LocalDate;
  /** Lags behind `date` while the timeline of a newly selected date renders. */
  shownDate: LocalDate;
  today: LocalDate;
}

function DayPlanView({ date, shownDate, today }: DayPlanViewProps) {
  const timeline = useQuery(readTimeline, shownDate);
  return (
    <>
      <RebuildBar timeline={timeline} selectedDate={date} />
      <View style={commonStyles.fill}>
        <TimelineView timeline={timeline} today={today} />
        {timeline.views.length + timeline.busyTimes.length === 0 && (
          <EmptyDayHint isPast={timeline.isPast} />
        )}
      </View>
    </>
  );
}

export function PlanScreen({ route }: ScreenRouteProps<'Plan'>) {
  const t = useTranslate();
  const { formatDate, formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today, route.params);
  // Another date replaces every tile, so the header and the date strip change first.
  const shownDate = useDeferredValue(date);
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
        <DayPlanView date={date} shownDate={shownDate} today={today} />
      </DeferredMount>
    </Screen>
  );
}
