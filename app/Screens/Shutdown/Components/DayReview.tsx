import { BlockCheckButton, BlockRow } from '@Components/BlockRow';
import { BusyButton } from '@Components/BusyButton';
import { type Action } from '@Components/Button';
import { Card, ListCard } from '@Components/Card';
import { Notice } from '@Components/Notice';
import { SectionHeader } from '@Components/SectionHeader';
import { ChoiceSheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import type { Toast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useOpenSheet, useTranslate } from '@Contexts/contexts';
import type { Block } from '@Domain/Plan/block';
import { countsAsPlanned } from '@Domain/Scores/integrity';
import type { LocalDate } from '@Domain/Time/localDate';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery, useToday } from '@Hooks/useQuery';
import { useShowUndoToast } from '@Hooks/useShowUndoToast';
import { getBlockViewTitle } from '@Locales/blockText';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import {
  canCarryOver,
  carryOverBlocks,
  type CarryOverChange,
  listCarryOverDates,
  returnBlocksToTasks,
  undoCarryOver,
} from '@UseCases/Shutdown/carryOver';

import { describeCarryOverDates } from '../describeCarryOverDates';

/** Lists the day's blocks to tick, and sends unfinished work to a later day or to the task list. */
export function DayReview({ date }: { date: LocalDate }) {
  const t = useTranslate();
  const context = useAppContext();
  const today = useToday();
  const openSheet = useOpenSheet();
  const showUndoToast = useShowUndoToast();
  const { changeBlockStatus } = usePlanActions();
  const views = useQuery(readTimeline, date).views.filter(
    ({ block }) => block.habitId !== null || countsAsPlanned(block),
  );
  const unfinishedBlocks = views.map(({ block }) => block).filter(canCarryOver);

  function announceChange(toast: Toast, change: CarryOverChange) {
    showUndoToast(toast, () => undoCarryOver(context, change));
  }

  function carryOverWork(blocks: Block[]) {
    const { dates, unplacedCount, change } = carryOverBlocks(context, blocks);
    const days = describeCarryOverDates(t, dates, today);
    announceChange(
      unplacedCount === 0
        ? { message: t('shutdown.carriedOver', { days }) }
        : {
            message: t('shutdown.notCarriedOver', { days, count: unplacedCount }),
            category: CATEGORIES.warning,
          },
      change,
    );
  }

  function returnToTasks(blocks: Block[]) {
    announceChange({ message: t('shutdown.sentToTasks') }, returnBlocksToTasks(context, blocks));
  }

  function listDestinations(blocks: Block[]): Action[] {
    const days = describeCarryOverDates(t, listCarryOverDates(context, blocks), today);
    return [
      { label: t('shutdown.toDays', { days }), onPress: () => carryOverWork(blocks) },
      { label: t('shutdown.toTasks'), onPress: () => returnToTasks(blocks) },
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
              <BusyButton key={action.label} fill variant="secondary" {...action} />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
