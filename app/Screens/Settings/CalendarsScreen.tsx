import { ListCard } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { SwitchRow } from '@Components/Fields/SwitchRow';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { LoadingState } from '@Components/Spinner';
import { Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { useDeviceQuery } from '@Hooks/useDeviceQuery';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import type { DeviceCalendar } from '@Services/CalendarSource';
import { useAppSelector } from '@Store/store';
import {
  fetchCalendarChoices,
  linkCalendars,
  selectCalendars,
  syncCalendar,
} from '@UseCases/Calendar/syncCalendar';
import { readSettings } from '@UseCases/Settings/readSettings';
import { xor } from 'es-toolkit';

function CalendarList({ calendars }: { calendars: DeviceCalendar[] }) {
  const t = useTranslate();
  const runAction = useRunAction();
  const { calendarIds } = useQuery(readSettings);
  const hasFailed = useAppSelector(({ device }) => device.hasCalendarFailed);
  // Ids of calendars that this phone does not have are dropped with the next change.
  const linkedIds = calendars.map(({ id }) => id).filter((id) => calendarIds.includes(id));
  return (
    <>
      <Text color="secondary">{t('calendars.choose')}</Text>
      {hasFailed && (
        <Notice
          category={CATEGORIES.warning}
          title={t('calendars.states.failed.title')}
          action={{ label: t('common.tryAgain'), onPress: () => runAction(syncCalendar) }}
        />
      )}
      <ListCard>
        {calendars.map(({ id, title, accountName }) => (
          <SwitchRow
            key={id}
            category={CATEGORIES.calendar}
            title={title}
            subtitle={accountName}
            value={linkedIds.includes(id)}
            onChange={() => runAction((context) => selectCalendars(context, xor(linkedIds, [id])))}
          />
        ))}
      </ListCard>
      <Notice
        category={CATEGORIES.privacy}
        title={t('calendars.readOnly')}
        message={t('calendars.ignored')}
      />
    </>
  );
}

function CalendarsContent() {
  const t = useTranslate();
  const runAction = useRunAction();
  const { status, data, reloadQuery } = useDeviceQuery(fetchCalendarChoices);
  if (status === 'loading') return <LoadingState message={t('common.loading')} />;
  if (data && data.calendars.length > 0) return <CalendarList calendars={data.calendars} />;
  const retry = { label: t('common.tryAgain'), onPress: reloadQuery };
  const actions = {
    failed: retry,
    granted: retry,
    undetermined: {
      label: t('calendars.link'),
      onPress: () => runAction(linkCalendars).then(reloadQuery),
    },
    denied: {
      label: t('common.openSettings'),
      onPress: () => runAction(({ device }) => device.openAppSettings()),
    },
  };
  const state = data?.permission ?? 'failed';
  return (
    <EmptyState
      category={CATEGORIES.calendar}
      title={t(`calendars.states.${state}.title`)}
      message={t(`calendars.states.${state}.message`)}
      action={actions[state]}
    />
  );
}

export function CalendarsScreen() {
  const t = useTranslate();
  return (
    <Screen title={t('calendars.title')}>
      <CalendarsContent />
    </Screen>
  );
}
