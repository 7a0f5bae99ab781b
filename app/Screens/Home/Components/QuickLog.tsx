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
import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useNavigation } from '@react-navigation/native';
import { MoodSheet } from '@Screens/CheckIn/MoodSheet';
import { useLogDrink } from '@Screens/Intake/hooks/useLogDrink';
import { IntakeSheet } from '@Screens/Intake/IntakeSheet';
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

export function QuickLog({ overview }: { overview: TodayOverview }) {
  const t = useTranslate();
  const { formatInteger, formatMetric } = useFormatter();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const logDrink = useLogDrink();
  const { intake, goals, latestMood, latestBpm } = overview;
  return (
    <Row gap={8} align="stretch">
      <Tile
        category={CATEGORIES.water}
        title={`+${formatMetric('water', QUICK_LOGS.water.amount)}`}
        subtitle={`${formatInteger(intake.waterMl)}/${formatInteger(goals.waterGoalMl)}`}
        progress={calculateProgress(intake.waterMl, goals.waterGoalMl)}
        onPress={() => logDrink(QUICK_LOGS.water)}
        onLongPress={() => openSheet(<IntakeSheet kind="water" />)}
      />
      <Tile
        category={CATEGORIES.caffeine}
        title={t('home.oneCoffee')}
        subtitle={`${formatInteger(intake.caffeineMg)}/${formatMetric('caffeine', goals.caffeineCapMg)}`}
        progress={calculateProgress(intake.caffeineMg, goals.caffeineCapMg)}
        onPress={() => logDrink(QUICK_LOGS.caffeine)}
        onLongPress={() => openSheet(<IntakeSheet kind="caffeine" />)}
      />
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
