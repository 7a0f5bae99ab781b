import { BlockFocusButton, BlockRow } from '@Components/BlockRow';
import { BusyButton } from '@Components/BusyButton';
import { IconButton } from '@Components/Button';
import { Card, ListCard } from '@Components/Card';
import { ProgressRing } from '@Components/Charts/ProgressRing';
import { DeferredMount } from '@Components/DeferredMount';
import { ChipField } from '@Components/Fields/ChoiceFields';
import { ListRow } from '@Components/ListRow';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { Row } from '@Components/Stack';
import { TabHeader } from '@Components/TabHeader';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { MAX_FOCUS_MIN, MIN_FOCUS_MIN } from '@Domain/Focus/focusSession';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useQuery } from '@Hooks/useQuery';
import { getBlockTitle } from '@Locales/blockText';
import { joinDetails } from '@Locales/joinDetails';
import { startFocusSession } from '@UseCases/Focus/controlSession';
import { readFocusDay } from '@UseCases/Focus/readFocusDay';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FocusTargetCard } from './FocusTargetCard';

export function SessionSetup() {
  const t = useTranslate();
  const { formatDuration, formatTimestamp } = useFormatter();
  const { blockViews, sessions } = useQuery(readFocusDay);
  const isNarrow = useIsNarrow();
  const [plannedMin, setPlannedMin] = useState(25);
  return (
    <Screen header={<TabHeader overline={t('focus.overline')} title={t('tabs.Focus')} />}>
      <Card style={styles.dial}>
        <Row gap={0} justify="space-between">
          <IconButton
            isFilled
            icon="remove"
            label={t('common.shorter')}
            disabled={plannedMin <= MIN_FOCUS_MIN}
            onPress={() => setPlannedMin(plannedMin - 5)}
          />
          <ProgressRing
            progress={plannedMin / MAX_FOCUS_MIN}
            size={isNarrow ? 136 : 156}
            strokeWidth={10}
          >
            <Text preset="display" aria-live="polite" isCompact>
              {plannedMin}
            </Text>
            <Caption isCompact>{t('focus.minutes')}</Caption>
          </ProgressRing>
          <IconButton
            isFilled
            icon="add"
            label={t('common.longer')}
            disabled={plannedMin >= MAX_FOCUS_MIN}
            onPress={() => setPlannedMin(plannedMin + 5)}
          />
        </Row>
        <ChipField
          isLabelHidden
          label={t('common.duration')}
          value={plannedMin}
          onChange={setPlannedMin}
          choices={[15, 25, 50, 90].map((value) => ({
            value,
            label: t('units.minutes', { value }),
          }))}
        />
        <BusyButton
          icon="play"
          label={t('focus.start')}
          onPress={(context) => startFocusSession(context, plannedMin)}
        />
      </Card>
      <DeferredMount>
        <FocusTargetCard />
        {blockViews.length > 0 && (
          <>
            <SectionHeader title={t('focus.fromPlan')} />
            <ListCard>
              {blockViews.map((view) => (
                <BlockRow
                  key={view.block.id}
                  view={view}
                  trailing={<BlockFocusButton block={view.block} />}
                />
              ))}
            </ListCard>
          </>
        )}
        <SectionHeader title={t('focus.sessions')} />
        {sessions.length === 0 ? (
          <Notice
            category={CATEGORIES.focus}
            title={t('focus.noSessions')}
            message={t('focus.noSessionsHint')}
          />
        ) : (
          <ListCard>
            {sessions.map(({ session, block }) => (
              <ListRow
                key={session.id}
                category={session.status === 'completed' ? CATEGORIES.success : CATEGORIES.focus}
                title={block ? getBlockTitle(t, block) : t('focus.freeSession')}
                subtitle={joinDetails([
                  formatTimestamp(session.start),
                  t(`focus.statuses.${session.status}`),
                ])}
                value={formatDuration(session.actualMin)}
              />
            ))}
          </ListCard>
        )}
      </DeferredMount>
    </Screen>
  );
}

const styles = StyleSheet.create({ dial: { borderRadius: RADIUS.sheet } });
