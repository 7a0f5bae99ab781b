import { ListCard } from '@Components/Card';
import { Disclaimer } from '@Components/Disclaimer';
import { PromptCard } from '@Components/GradientCard';
import { ListRow } from '@Components/ListRow';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { TabHeader } from '@Components/TabHeader';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import type { CheckIn } from '@Domain/CheckIn/checkIn';
import { wrapMinute } from '@Domain/Time/clockTime';
import { HOUR_MIN } from '@Domain/Time/units';
import { useQuery, useToday } from '@Hooks/useQuery';
import { useRefreshControl } from '@Hooks/useRefreshControl';
import { useNavigation } from '@react-navigation/native';
import { HealthRow } from '@Screens/Health/Components/HealthRow';
import type { AppContext } from '@UseCases/context';
import { getNowMin } from '@UseCases/Day/currentDay';
import { readTodayOverview } from '@UseCases/Scores/readTodayOverview';

import { AutopilotNotice } from './Components/AutopilotNotice';
import { QuickLog } from './Components/QuickLog';
import { ScoreCard } from './Components/ScoreCard';
import { ThemeSwitch } from './Components/ThemeSwitch';
import { UpNext } from './Components/UpNext';

function readDayPart(context: AppContext) {
  const hour = wrapMinute(getNowMin(context)) / HOUR_MIN;
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function CheckInRow({ checkIn }: { checkIn: CheckIn | null }) {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        category={{ icon: 'sunny', tone: 'amber' }}
        title={t(checkIn ? 'home.editCheckIn' : 'checkIn.title')}
        subtitle={checkIn ? t('home.checkInSummary', checkIn) : t('checkIn.question')}
        onPress={() => navigation.navigate('CheckIn')}
      />
      <HealthRow onPress={() => navigation.navigate('Health')} />
    </ListCard>
  );
}

function Greeting() {
  const t = useTranslate();
  const { formatDate } = useFormatter();
  const today = useToday();
  const dayPart = useQuery(readDayPart);
  return (
    <TabHeader overline={formatDate(today, 'full')} title={t(`home.greetings.${dayPart}`)}>
      <ThemeSwitch />
    </TabHeader>
  );
}

function DayOverview() {
  const t = useTranslate();
  const navigation = useNavigation();
  const overview = useQuery(readTodayOverview);
  const { frame, nowMin, recovery, phase } = overview;
  const isDayOver = phase === 'closed' || (phase === 'lateEvening' && overview.hasPlan);
  const isCheckInDue = recovery.checkIn === null && !isDayOver;

  return (
    <>
      <ScoreCard overview={overview} showsCurve={!isCheckInDue} />
      <Disclaimer />
      {isCheckInDue && (
        <PromptCard
          title={t('checkIn.question')}
          message={t('home.checkInHint')}
          action={{ label: t('home.checkIn'), onPress: () => navigation.navigate('CheckIn') }}
        />
      )}
      <AutopilotNotice />
      <SectionHeader
        title={t('home.quickLog')}
        action={{ label: t('intake.title'), onPress: () => navigation.navigate('Intake') }}
      />
      <QuickLog overview={overview} />
      <UpNext date={frame.date} nowMin={nowMin} phase={phase} />
      {!isCheckInDue && <CheckInRow checkIn={recovery.checkIn} />}
    </>
  );
}

export function HomeScreen() {
  return (
    <Screen refreshControl={useRefreshControl()} header={<Greeting />}>
      <DayOverview />
    </Screen>
  );
}
