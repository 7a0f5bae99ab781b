import { ListCard } from '@Components/Card';
import { describePeak } from '@Components/Charts/EnergyChart';
import { DeferredMount } from '@Components/DeferredMount';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import { ScreenBody, ScreenFrame } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { TabHeader } from '@Components/TabHeader';
import { Tag } from '@Components/Tag';
import { UpgradePrompt } from '@Components/UpgradePrompt';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useQuery } from '@Hooks/useQuery';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { useLastExportText } from '@Screens/Data/hooks/useLastExportText';
import { isAutopilotActive } from '@UseCases/Autopilot/runAutopilot';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { readEnergyForecast } from '@UseCases/Energy/readEnergyForecast';
import { findRunningExperiment } from '@UseCases/Experiments/readExperiments';
import { readTodayHabitProgress } from '@UseCases/Habits/readHabits';
import { readWeek } from '@UseCases/Insights/readWeeklyReview';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { countVisionCards } from '@UseCases/Vision/visionCards';

function readSummaries(context: AppContext) {
  const experiment = findRunningExperiment(context);
  const today = getToday(context);
  return {
    habits: readTodayHabitProgress(context),
    experimentProgress: experiment && {
      dayNumber: experiment.dayNumber,
      dayCount: experiment.experiment.days,
    },
    cardCount: countVisionCards(context),
    weekFocusMin: readWeek(context, today, today).focusMin,
    isAutopilotOn: isAutopilotActive(context),
    access: readFeatureAccess(context),
    forecast: readEnergyForecast(context, today),
  };
}

function MoreList() {
  const t = useTranslate();
  const formatter = useFormatter();
  const { navigate } = useNavigation();
  const { habits, experimentProgress, cardCount, weekFocusMin, isAutopilotOn, access, forecast } =
    useQuery(readSummaries);
  const isNarrow = useIsNarrow();
  const premiumMark =
    !access.isPremium &&
    (isNarrow ? (
      <Icon name="sparkles" size={16} color="amber" />
    ) : (
      <Tag tone="amber" label={t('paywall.title')} />
    ));
  return (
    <>
      <SectionHeader title={t('more.grow')} />
      <ListCard>
        <ListRow
          category={CATEGORIES.habits}
          title={t('habits.title')}
          subtitle={
            habits.dueCount > 0 ? t('habits.todayProgress', { ...habits }) : t('habits.nothingDue')
          }
          onPress={() => navigate('Habits')}
        />
        <ListRow
          category={CATEGORIES.experiments}
          title={t('experiments.title')}
          subtitle={
            experimentProgress ? t('experiments.dayOf', experimentProgress) : t('more.noExperiment')
          }
          onPress={() => navigate('Experiments')}
        />
        <ListRow
          category={CATEGORIES.vision}
          title={t('vision.title')}
          subtitle={
            cardCount > 0 ? t('vision.count', { count: cardCount }) : t('vision.emptyTitle')
          }
          onPress={() => navigate('VisionBoard')}
        />
      </ListCard>
      <SectionHeader title={t('more.energy')} />
      <ListCard>
        <ListRow
          category={CATEGORIES.energyTwin}
          title={t('twin.title')}
          subtitle={joinDetails([t('twin.peak'), describePeak(t, formatter, forecast)])}
          badge={premiumMark}
          onPress={() => navigate('EnergyTwin')}
        />
        <ListRow
          category={CATEGORIES.autopilot}
          title={t('autopilot.title')}
          subtitle={t(isAutopilotOn ? 'common.on' : 'common.off')}
          badge={premiumMark}
          onPress={() => navigate('Autopilot')}
        />
      </ListCard>
      <SectionHeader title={t('more.reflect')} />
      <ListCard>
        <ListRow
          category={CATEGORIES.analytics}
          title={t('analytics.title')}
          subtitle={t(access.hasDeepAnalytics ? 'paywall.benefits.analytics' : 'more.lastWeek')}
          onPress={() => navigate('Analytics')}
        />
        <ListRow
          category={CATEGORIES.review}
          title={t('review.title')}
          subtitle={t('more.weekFocus', { duration: formatter.formatHours(weekFocusMin) })}
          onPress={() => navigate('WeeklyReview')}
        />
        <ListRow
          category={CATEGORIES.shutdown}
          title={t('shutdown.title')}
          subtitle={t('more.shutdownHint')}
          onPress={() => navigate('Shutdown')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          category={{ icon: 'settings', tone: 'sky' }}
          title={t('settings.title')}
          subtitle={t('more.settingsHint')}
          onPress={() => navigate('Settings')}
        />
        <ListRow
          category={CATEGORIES.export}
          title={t('data.export')}
          subtitle={useLastExportText()}
          onPress={() => navigate('Export')}
        />
      </ListCard>
      <UpgradePrompt name="premium" />
    </>
  );
}

export function MoreScreen() {
  const t = useTranslate();
  return (
    <ScreenFrame header={<TabHeader overline={t('more.overline')} title={t('tabs.More')} />}>
      <DeferredMount>
        <ScreenBody>
          <MoreList />
        </ScreenBody>
      </DeferredMount>
    </ScreenFrame>
  );
}
