import { Button } from '@Components/Button';
import { ProgressRing } from '@Components/Charts/ProgressRing';
import { commonStyles } from '@Components/commonStyles';
import { CenterGlow } from '@Components/Glow';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { ChoiceSheet } from '@Components/Sheet';
import { Column, Row } from '@Components/Stack';
import { Tag } from '@Components/Tag';
import { Text } from '@Components/Text';
import { CATEGORIES, getBlockCategory } from '@Constants/categories';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import type { ActiveSession } from '@Domain/Focus/activeSession';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useCountdown } from '@Hooks/useCountdown';
import { useKeepAwake } from '@Hooks/useKeepAwake';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { getBlockTitle } from '@Locales/blockText';
import { useIsFocused } from '@react-navigation/native';
import { endFocusSession, setFocusPaused } from '@UseCases/Focus/controlSession';
import { findBlock } from '@UseCases/Plan/readSchedule';
import { clamp } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';

const MIN_RING_SIZE = 180;
const MAX_RING_SIZE = 284;
/** The smallest ring that holds "120:00" in the `timer` preset. */
const LARGE_TIMER_RING_SIZE = 250;

function Countdown({ session }: { session: ActiveSession }) {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const { width, height } = useWindowDimensions();
  const { text, remainingShare } = useCountdown(session);
  const size = clamp(height * 0.32, MIN_RING_SIZE, Math.min(MAX_RING_SIZE, width - 64));
  return (
    <View style={commonStyles.centered}>
      {!session.isPaused && <CenterGlow size={Math.min(width, 1.5 * size)} />}
      <ProgressRing progress={remainingShare} size={size} strokeWidth={12}>
        <Text
          role="timer"
          preset={size < LARGE_TIMER_RING_SIZE ? 'display' : 'timer'}
          maxFontSizeMultiplier={1}
        >
          {text}
        </Text>
        <Text color={session.isPaused ? 'amber' : 'secondary'} isCompact>
          {session.isPaused
            ? t('focus.paused')
            : t('focus.ofDuration', { duration: formatDuration(session.plannedMin) })}
        </Text>
      </ProgressRing>
    </View>
  );
}

export function RunningSession({ session }: { session: ActiveSession }) {
  const t = useTranslate();
  const runAction = useRunAction();
  const openSheet = useOpenSheet();
  const block = useQuery(findBlock, session.date, session.blockId);
  const isNarrow = useIsNarrow();
  const isVisible = useIsFocused();
  const { isPaused } = session;
  useKeepAwake(!isPaused);

  const confirmation = (
    <ChoiceSheet
      title={t('focus.abandonTitle')}
      message={t('focus.abandonMessage')}
      cancelLabel={t('focus.keepGoing')}
      choices={[{ label: t('focus.abandonConfirm'), variant: 'danger', onPress: endFocusSession }]}
    />
  );
  return (
    <Screen>
      <Column align="center" justify="center" gap={isNarrow ? 16 : 26} style={commonStyles.grow}>
        <Tag
          {...(block ? getBlockCategory(block) : CATEGORIES.focus)}
          label={block ? t(`block.typeTitles.${block.type}`) : t('tabs.Focus')}
        />
        <Text role="heading" preset={isNarrow ? 'headline' : 'title'} isCentered>
          {block ? getBlockTitle(t, block) : t('focus.oneThing')}
        </Text>
        {isVisible && <Countdown session={session} />}
      </Column>
      <Row>
        <Button
          fill
          variant="secondary"
          label={t('focus.abandon')}
          onPress={() => openSheet(confirmation)}
        />
        <Button
          fill
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'focus.resume' : 'focus.pause')}
          onPress={() => runAction((context) => setFocusPaused(context, !isPaused))}
        />
      </Row>
      <Notice
        category={{ icon: 'moon', tone: 'indigo' }}
        title={t('focus.silencedTitle')}
        message={t('focus.silencedMessage')}
      />
    </Screen>
  );
}
