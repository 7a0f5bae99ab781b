import { BlockCheckButton, BlockRow } from '@Components/BlockRow';
import { type Action, Button } from '@Components/Button';
import { Card, ListCard } from '@Components/Card';
import { Notice } from '@Components/Notice';
import { SectionHeader } from '@Components/SectionHeader';
import { ChoiceSheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { showToast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useOpenSheet } from '@Contexts/contexts';
import type { Block } from '@Domain/Plan/block';
import { countsAsPlanned } from '@Domain/Scores/integrity';
import type { LocalDate } from '@Domain/Time/localDate';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { getBlockViewTitle } from '@Locales/blockText';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import { canCarryOver, returnBlocksToTasks } from '@UseCases/Shutdown/carryOver';
import { sendBlocksToTomorrow } from '@UseCases/Shutdown/closeDay';
import { useTranslation } from 'react-i18next';

/** Lists the day's blocks to tick, and sends the unfinished work to tomorrow or to the task list. */
export function DayReview({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const openSheet = useOpenSheet();
  const { changeBlockStatus } = usePlanActions();
  const views = useQuery(readTimeline, date).views.filter(
    ({ block }) => block.habitId !== null || countsAsPlanned(block),
  );
  const unfinishedBlocks = views.map(({ block }) => block).filter(canCarryOver);

  function listDestinations(blocks: Block[]): Action[] {
    const carryOver = (moveBlocks: typeof sendBlocksToTomorrow, message: string) =>
      runAction((context) => {
        moveBlocks(context, blocks);
        showToast({ message });
      });
    return [
      {
        label: t('shutdown.toTomorrow'),
        onPress: () => carryOver(sendBlocksToTomorrow, t('shutdown.sentToTomorrow')),
      },
      {
        label: t('shutdown.toTasks'),
        onPress: () => carryOver(returnBlocksToTasks, t('shutdown.sentToTasks')),
      },
    ];
  }

  function chooseDestination(view: BlockView) {
    openSheet(
      <ChoiceSheet
        title={getBlockViewTitle(t, view)}
        message={t('shutdown.destination')}
        choices={listDestinations([view.block])}
      />,
    );
  }

  if (views.length === 0)
    return <Notice category={CATEGORIES.success} title={t('shutdown.nothingOpen')} />;
  return (
    <>
      <SectionHeader title={t('shutdown.tickDone')} />
      <ListCard>
        {views.map((view) => (
          <BlockRow
            key={view.block.id}
            view={view}
            note={view.block.skipped ? t('shutdown.notToday') : null}
            onPress={canCarryOver(view.block) ? () => chooseDestination(view) : undefined}
            trailing={<BlockCheckButton view={view} onChangeStatus={changeBlockStatus} />}
          />
        ))}
      </ListCard>
      {unfinishedBlocks.length > 0 && (
        <Card gap={8}>
          <Text preset="label">{t('shutdown.unfinished', { count: unfinishedBlocks.length })}</Text>
          <Row gap={8} align="stretch">
            {listDestinations(unfinishedBlocks).map((action) => (
              <Button key={action.label} fill variant="secondary" {...action} />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
