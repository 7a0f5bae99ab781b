import { Button } from '@Components/Button';
import { ProgressRing } from '@Components/Charts/ProgressRing';
import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Screen } from '@Components/Screen';
import { Column } from '@Components/Stack';
import { Tag } from '@Components/Tag';
import { Text } from '@Components/Text';
import { getBlockCategory } from '@Constants/categories';
import { useAppContext, useFormatter, useTranslate } from '@Contexts/contexts';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { isOpen } from '@Domain/Plan/block';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import { getBlockTitle } from '@Locales/blockText';
import { focusSlice } from '@Store/focusSlice';
import { findBlock } from '@UseCases/Plan/readSchedule';

import { FocusTargetCard } from './FocusTargetCard';

export function SessionSummary({ session }: { session: FocusSession }) {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const { store } = useAppContext();
  const { changeBlockStatus } = usePlanActions();
  const block = useQuery(findBlock, session.date, session.blockId);
  const isNarrow = useIsNarrow();
  const isCompleted = session.status === 'completed';
  const offersTick = block !== null && isOpen(block);
  const closeSummary = () => store.dispatch(focusSlice.actions.closeSummary());
  return (
    <Screen>
      <Column align="center" justify="center" gap={isNarrow ? 10 : 18} style={commonStyles.grow}>
        <ProgressRing
          progress={session.actualMin / session.plannedMin}
          size={isNarrow ? 160 : 210}
          strokeWidth={12}
        >
          <Icon
            name={isCompleted ? 'checkmark-circle' : 'flag'}
            size={36}
            color={isCompleted ? 'green' : 'indigo'}
          />
          <Text preset={isNarrow ? 'label' : 'heading'} isCompact>
            {formatDuration(session.actualMin)}
          </Text>
        </ProgressRing>
        <Text role="heading" preset="title" isCentered>
          {t(`focus.summary.${session.status}.title`)}
        </Text>
        <Text color="secondary" isCentered>
          {t(`focus.summary.${session.status}.message`)}
        </Text>
        {block && <Tag {...getBlockCategory(block)} label={getBlockTitle(t, block)} />}
      </Column>
      <FocusTargetCard />
      {offersTick && (
        <Button
          icon="checkmark"
          label={t('focus.tickBlock')}
          onPress={() => changeBlockStatus(block, 'done').then(closeSummary)}
        />
      )}
      <Button
        variant={offersTick ? 'secondary' : 'primary'}
        label={t(offersTick ? 'common.notNow' : 'common.done')}
        onPress={closeSummary}
      />
    </Screen>
  );
}
