import { Notice } from '@Components/Notice';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { describeRunChanges } from '@Screens/Autopilot/describeRunChanges';
import {
  dismissAnnouncedRun,
  findAnnouncedRun,
  undoAutopilotRun,
} from '@UseCases/Autopilot/autopilotRuns';

export function AutopilotNotice() {
  const t = useTranslate();
  const runAction = useRunAction();
  const run = useQuery(findAnnouncedRun);
  if (run === null) return null;
  return (
    <Notice
      category={CATEGORIES.autopilot}
      title={t('autopilot.noticeTitle')}
      message={describeRunChanges(t, run)}
      action={{
        label: t('common.undo'),
        onPress: () => runAction((context) => undoAutopilotRun(context, run)),
      }}
      onDismiss={() => runAction(dismissAnnouncedRun)}
    />
  );
}
