import { ListCard } from '@Components/Card';
import { SegmentedField } from '@Components/Fields/ChoiceFields';
import { SwitchRow } from '@Components/Fields/SwitchRow';
import { ListRow } from '@Components/ListRow';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { type Settings, THEME_PREFERENCES } from '@Domain/Settings/settings';
import type { ClockTime } from '@Domain/Time/clockTime';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { describeWeekdays } from '@Locales/describeWeekdays';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { HealthRow } from '@Screens/Health/Components/HealthRow';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';

import { DataRows } from './Components/DataRows';
import { LanguageField } from './Components/LanguageField';
import { ReminderBanner } from './Components/ReminderBanner';
import type { SettingsSection } from './Components/SettingsFields';
import { SettingsSheet } from './SettingsSheet';

export function SettingsScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const { formatClockTime, formatMetric } = formatter;
  const navigation = useNavigation();
  const runAction = useRunAction();
  const openSheet = useOpenSheet();
  const settings = useQuery(readSettings);
  const { isPremium } = useQuery(readFeatureAccess);

  const changeSettings = (changes: Partial<Settings>) =>
    runAction((context) => updateSettings(context, changes));
  const formatTimes = (start: ClockTime, end: ClockTime) =>
    `${formatClockTime(start)} – ${formatClockTime(end)}`;
  const getSectionProps = (section: SettingsSection) => ({
    title: t(`settings.sections.${section}`),
    onPress: () => openSheet(<SettingsSheet section={section} />),
  });
  const calendarCount = settings.calendarIds.length;

  return (
    <Screen title={t('settings.title')}>
      <ReminderBanner />
      <LanguageField />
      <SegmentedField
        label={t('settings.theme')}
        tone="indigo"
        choices={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <SectionHeader title={t('settings.yourDay')} />
      <ListCard>
        <ListRow
          {...getSectionProps('sleep')}
          category={CATEGORIES.sleepMin}
          subtitle={formatTimes(settings.sleepTime, settings.wakeTime)}
        />
        <ListRow
          {...getSectionProps('work')}
          category={CATEGORIES.work}
          subtitle={joinDetails([
            formatTimes(settings.workStartTime, settings.workEndTime),
            describeWeekdays(t, formatter, settings.workDays),
          ])}
        />
        <ListRow
          {...getSectionProps('budgets')}
          category={CATEGORIES.caffeine}
          subtitle={joinDetails([
            formatMetric('water', settings.waterGoalMl),
            formatMetric('caffeine', settings.caffeineCapMg),
            formatClockTime(settings.caffeineCutoff),
          ])}
        />
      </ListCard>
      <SectionHeader title={t('reminders.channel')} />
      <ListCard>
        <ListRow
          {...getSectionProps('shutdown')}
          category={CATEGORIES.shutdown}
          value={formatClockTime(settings.shutdownTime)}
        />
        <SwitchRow
          category={CATEGORIES.reminders}
          title={t('settings.blockReminders')}
          subtitle={t('settings.blockRemindersHint')}
          value={settings.blockRemindersEnabled}
          onChange={(blockRemindersEnabled) => changeSettings({ blockRemindersEnabled })}
        />
        <SwitchRow
          category={CATEGORIES.energy}
          title={t('settings.energyPrompts')}
          subtitle={t('settings.energyPromptsHint')}
          value={settings.energyPromptsEnabled}
          onChange={(energyPromptsEnabled) => changeSettings({ energyPromptsEnabled })}
        />
      </ListCard>
      <SectionHeader title={t('settings.connections')} />
      <ListCard>
        <HealthRow onPress={() => navigation.navigate('Health')} />
        <ListRow
          category={CATEGORIES.calendar}
          title={t('calendars.title')}
          subtitle={
            calendarCount > 0
              ? t('calendars.linked', { count: calendarCount })
              : t('common.notLinked')
          }
          onPress={() => navigation.navigate('Calendars')}
        />
      </ListCard>
      <SectionHeader title={t('settings.yourData')} />
      <DataRows />
      <ListCard>
        <ListRow
          category={CATEGORIES.premium}
          title={t('paywall.title')}
          subtitle={t(isPremium ? 'paywall.active' : 'paywall.freeTier')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          category={CATEGORIES.information}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
