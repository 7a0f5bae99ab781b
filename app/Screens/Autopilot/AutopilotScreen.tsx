import { ListCard } from '@Components/Card';
import { SwitchRow } from '@Components/Fields/SwitchRow';
import { ListRow } from '@Components/ListRow';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { UpgradePrompt } from '@Components/UpgradePrompt';
import { CATEGORIES, type Category } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { AUTOPILOT_TRIGGERS, type AutopilotTrigger } from '@Domain/Autopilot/autopilotRun';
import { getIntegrityCheckMin } from '@Domain/Autopilot/triggers';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { waitForPaint } from '@Hooks/waitForPaint';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { listAutopilotRuns } from '@UseCases/Autopilot/autopilotRuns';
import { isAutopilotActive, runAutopilot } from '@UseCases/Autopilot/runAutopilot';
import { getDayFrame } from '@UseCases/Day/currentDay';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { updateSettings } from '@UseCases/Settings/updateSettings';

import { describeRunChanges } from './describeRunChanges';

const HISTORY_DAY_COUNT = 7;

const TRIGGER_CATEGORIES: Record<AutopilotTrigger, Category> = {
  health: CATEGORIES.health,
  checkIn: CATEGORIES.mood,
  lowIntegrity: CATEGORIES.integrity,
};

export function AutopilotScreen() {
  const t = useTranslate();
  const { formatDateTime, formatMinute } = useFormatter();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { hasAutopilot } = useQuery(readFeatureAccess);
  const isActive = useQuery(isAutopilotActive);
  const runs = useQuery(listAutopilotRuns, HISTORY_DAY_COUNT);
  const checkTime = formatMinute(getIntegrityCheckMin(useQuery(getDayFrame)));

  function toggleAutopilot(autopilot: boolean) {
    return runAction(async (context) => {
      // Without premium the setting is stored too, and takes effect when a purchase succeeds.
      updateSettings(context, { autopilot });
      await waitForPaint();
      if (hasAutopilot) runAutopilot(context);
      else navigation.navigate('Paywall', { source: 'autopilot' });
    });
  }

  return (
    <Screen title={t('autopilot.title')}>
      <ListCard>
        <SwitchRow
          category={CATEGORIES.autopilot}
          title={t('autopilot.toggle')}
          subtitle={t('autopilot.promise')}
          value={isActive}
          onChange={toggleAutopilot}
        />
      </ListCard>
      <UpgradePrompt name="autopilot" />
      <SectionHeader title={t('autopilot.when')} />
      <ListCard>
        {AUTOPILOT_TRIGGERS.map((trigger) => (
          <ListRow
            key={trigger}
            category={TRIGGER_CATEGORIES[trigger]}
            title={t(`autopilot.triggers.${trigger}.title`)}
            subtitle={t(`autopilot.triggers.${trigger}.hint`, { time: checkTime })}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('autopilot.history')} />
      {runs.length === 0 ? (
        <Notice
          category={CATEGORIES.information}
          title={t('autopilot.noRuns')}
          message={t('autopilot.noRunsHint')}
        />
      ) : (
        <ListCard>
          {runs.map((run) => (
            <ListRow
              key={run.id}
              category={TRIGGER_CATEGORIES[run.trigger]}
              title={describeRunChanges(t, run)}
              subtitle={joinDetails([
                formatDateTime(Date.parse(run.ts)),
                t(`autopilot.triggers.${run.trigger}.title`),
                run.undone && t('autopilot.undone'),
              ])}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
