import { calculateProgress } from '@Components/Charts/ProgressBar';
import { ProgressRing } from '@Components/Charts/ProgressRing';
import { describeRating } from '@Components/Fields/RatingField';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { CATEGORIES, type Category } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import { type IntakeKind, QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useOptimisticValue } from '@Hooks/useOptimisticValue';
import { useRunAction } from '@Hooks/useRunAction';
import { useNavigation } from '@react-navigation/native';
import { MoodSheet } from '@Screens/CheckIn/MoodSheet';
import { useAnnounceDrink } from '@Screens/Intake/hooks/useAnnounceDrink';
import { IntakeSheet } from '@Screens/Intake/IntakeSheet';
import { logIntake } from '@UseCases/Intake/logIntake';
import type { TodayOverview } from '@UseCases/Scores/readTodayOverview';
import { StyleSheet } from 'react-native';

interface TileProps {
  category: Category;
  title: string;
  subtitle: string;
  progress?: number;
  onPress: () => void;
  onLongPress?: () => void;
}

function Tile({ category, title, subtitle, progress = 0, onPress, onLongPress }: TileProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('intake.otherAmount') }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <ProgressRing
        progress={progress}
        size={isNarrow ? 34 : 40}
        strokeWidth={3.5}
        tone={category.tone}
      >
        <Icon name={category.icon} size={17} color={category.tone} />
      </ProgressRing>
      <Column gap={0} align="center">
        <Text preset={isNarrow ? 'small' : 'captionStrong'} isCompact>
          {title}
        </Text>
        {!isNarrow && (
          <Caption preset="small" isCompact>
            {subtitle}
          </Caption>
        )}
      </Column>
    </Touchable>
  );
}

/** A tap logs the usual drink, and a long press offers other amounts. */
function DrinkTile({ kind, total, target }: { kind: IntakeKind; total: number; target: number }) {
  const t = useTranslate();
  const { formatInteger, formatMetric } = useFormatter();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const announceDrink = useAnnounceDrink();
  const [shownTotal, changeTotal] = useOptimisticValue(total);
  const drink = QUICK_LOGS[kind];
  const isWater = kind === 'water';

  const logDrink = () => runAction((context) => announceDrink(logIntake(context, drink)));

  return (
    <Tile
      category={CATEGORIES[kind]}
      title={isWater ? `+${formatMetric(kind, drink.amount)}` : t('home.oneCoffee')}
      subtitle={`${formatInteger(shownTotal)}/${isWater ? formatInteger(target) : formatMetric(kind, target)}`}
      progress={calculateProgress(shownTotal, target)}
      onPress={() => changeTotal(shownTotal + drink.amount, logDrink)}
      onLongPress={() => openSheet(<IntakeSheet kind={kind} />)}
    />
  );
}

export function QuickLog({ overview }: { overview: TodayOverview }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { intake, goals, latestMood, latestBpm } = overview;

  return (
    <Row gap={8} align="stretch">
      <DrinkTile kind="water" total={intake.waterMl} target={goals.waterGoalMl} />
      <DrinkTile kind="caffeine" total={intake.caffeineMg} target={goals.caffeineCapMg} />
      <Tile
        category={CATEGORIES.mood}
        title={t('ratings.mood.label')}
        subtitle={latestMood === null ? t('home.logMood') : describeRating(t, 'mood', latestMood)}
        progress={(latestMood ?? 0) / 5}
        onPress={() => openSheet(<MoodSheet />)}
      />
      <Tile
        category={CATEGORIES.pulse}
        title={t('pulse.title')}
        subtitle={latestBpm === null ? t('home.measure') : t('units.bpm', { value: latestBpm })}
        onPress={() => navigation.navigate('Pulse')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 5,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
});
