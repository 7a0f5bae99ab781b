import { BlockCheckButton, BlockFocusButton, BlockRow } from '@Components/BlockRow';
import { LinkButton } from '@Components/Button';
import { Card, ListCard } from '@Components/Card';
import { ProgressBar } from '@Components/Charts/ProgressBar';
import { commonStyles } from '@Components/commonStyles';
import { Illustration } from '@Components/Illustration';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { Column, Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES, getBlockCategory } from '@Constants/categories';
import { GAP } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { type Block, type BlockStatus, isWorkType } from '@Domain/Plan/block';
import { containsPoint, getLength } from '@Domain/Time/interval';
import { type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { useBusyAction } from '@Hooks/useBusyAction';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import { useNavigation } from '@react-navigation/native';
import { BlockSheet } from '@Screens/Plan/BlockEdit/BlockSheet';
import { getActiveSession } from '@UseCases/Focus/controlSession';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import { type EventView, listNextItems } from '@UseCases/Plan/listNextItems';
import type { TodayOverview } from '@UseCases/Scores/readTodayOverview';
import { isEqual } from 'es-toolkit';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A ticked row stays this long, so that its check mark is seen before the next row moves up. */
const TICKED_ROW_MS = 700;

interface UpNextProps {
  date: LocalDate;
  nowMin: number;
  phase: TodayOverview['phase'];
}

/** Compares props by value, since a view loses its identity when its index in the list changes. */
const NextBlockRow = memo(function NextBlockRow({
  view,
  nowMin,
  offersFocus,
  onChangeStatus,
}: {
  view: BlockView;
  nowMin: number;
  offersFocus: boolean;
  onChangeStatus: (block: Block, status: BlockStatus) => unknown;
}) {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const openSheet = useOpenSheet();

  const { block, interval } = view;
  return (
    <View>
      <BlockRow
        view={view}
        onPress={() => openSheet(<BlockSheet date={block.date} block={block} />)}
        trailing={
          <Row gap={0} style={styles.controls}>
            {offersFocus && <BlockFocusButton block={block} />}
            <BlockCheckButton view={view} onChangeStatus={onChangeStatus} />
          </Row>
        }
      />
      {containsPoint(interval, nowMin) && (
        <Row gap={8} style={styles.progress}>
          <View style={commonStyles.fill}>
            <ProgressBar
              progress={(nowMin - interval.start) / getLength(interval)}
              tone={getBlockCategory(block).tone}
            />
          </View>
          <Caption preset="small">
            {t('home.timeLeft', { duration: formatDuration(interval.end - nowMin) })}
          </Caption>
        </Row>
      )}
    </View>
  );
}, isEqual);

function NextEventRow({ view: { event, interval } }: { view: EventView }) {
  const t = useTranslate();
  const { formatInterval } = useFormatter();
  return (
    <ListRow
      category={CATEGORIES.calendar}
      title={event.title || t('plan.busy')}
      subtitle={formatInterval(interval)}
      subtitleColor={CATEGORIES.calendar.tone}
    />
  );
}

function PhaseCard({ date, phase }: Pick<UpNextProps, 'date' | 'phase'>) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { openTab, rebuildPlan } = usePlanActions();
  const { isBusy, runBusyAction } = useBusyAction();
  const closeDay = { label: t('shutdown.open'), onPress: () => navigation.navigate('Shutdown') };
  const rebuild = {
    label: t('plan.rebuild'),
    onPress: () => runBusyAction(() => rebuildPlan(date)),
  };
  const states = {
    noTasks: {
      category: CATEGORIES.task,
      action: { label: t('home.addTasks'), onPress: () => navigation.navigate('Tasks') },
    },
    noPlan: { category: CATEGORIES.deep, action: { ...rebuild, label: t('tasks.planDay') } },
    nothingLeft: { category: CATEGORIES.rest, action: rebuild },
    allDone: { category: CATEGORIES.success, action: closeDay },
    lateEvening: { category: CATEGORIES.shutdown, action: closeDay },
    closed: {
      category: CATEGORIES.shutdown,
      action: {
        label: t('home.seeTomorrow'),
        onPress: () => openTab('Plan', { date: shiftDate(date, 1) }),
      },
    },
  };
  return (
    <Card style={styles.emptyCard}>
      <Row gap={14}>
        <Illustration category={states[phase].category} scale={useIsNarrow() ? 0.42 : 0.56} />
        <Column fill gap={2} align="flex-start">
          <Text role="heading" preset="headline">
            {t(`home.empty.${phase}.title`)}
          </Text>
          <Caption>{t(`home.empty.${phase}.message`)}</Caption>
          <LinkButton {...states[phase].action} isBusy={isBusy} />
        </Column>
      </Row>
    </Card>
  );
}

export function UpNext({ date, nowMin, phase }: UpNextProps) {
  const t = useTranslate();
  const { openTab, changeBlockStatus } = usePlanActions();
  const [tickedId, setTickedId] = useState<string | null>(null);
  const items = useQuery(listNextItems, tickedId);
  const isFocusing = useQuery(getActiveSession) !== null;
  useEffect(() => {
    if (tickedId === null) return;
    const timeout = setTimeout(() => setTickedId(null), TICKED_ROW_MS);
    return () => clearTimeout(timeout);
  }, [tickedId]);

  function tickBlock(block: Block, status: BlockStatus) {
    setTickedId(block.id);
    return changeBlockStatus(block, status);
  }

  const phaseCard = <PhaseCard date={date} phase={phase} />;
  if (items.length === 0) return phaseCard;
  const workItem = items.find((item) => 'block' in item && isWorkType(item.block.type));
  return (
    <>
      {(phase === 'noPlan' || phase === 'closed') && phaseCard}
      <SectionHeader
        title={t('home.upNext')}
        action={{ label: t('home.fullPlan'), onPress: () => openTab('Plan', {}) }}
      />
      <ListCard>
        {items.map((item) =>
          'block' in item ? (
            <NextBlockRow
              key={item.block.id}
              view={item}
              nowMin={nowMin}
              offersFocus={!isFocusing && item === workItem}
              onChangeStatus={tickBlock}
            />
          ) : (
            <NextEventRow key={item.event.id} view={item} />
          ),
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: GAP },
  controls: { marginHorizontal: -6 },
  progress: { marginLeft: 64, marginRight: 16, marginTop: -2, marginBottom: 4 },
});
