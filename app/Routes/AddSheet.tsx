import { CornerDiscs } from '@Components/GradientCard';
import { IconBadge } from '@Components/Icon';
import { Sheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { CATEGORIES, type Category } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import {
  useCurrentSheet,
  useFormatter,
  useOpenSheet,
  useTheme,
  useTranslate,
} from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useQuery, useToday } from '@Hooks/useQuery';
import { waitForPaint } from '@Hooks/waitForPaint';
import { useNavigation } from '@react-navigation/native';
import { MoodSheet } from '@Screens/CheckIn/MoodSheet';
import { IntakeSheet } from '@Screens/Intake/IntakeSheet';
import { BlockSheet } from '@Screens/Plan/BlockEdit/BlockSheet';
import { TaskSheet } from '@Screens/Tasks/TaskSheet';
import { readTodayIntake } from '@UseCases/Intake/readTodayIntake';
import { chunk } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

interface AddOption {
  category: Category;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function OptionCard({ category, title, subtitle, onPress }: AddOption) {
  const { tones, colors } = useTheme();
  const { closeSheet } = useCurrentSheet();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      style={[styles.card, isNarrow && styles.narrowCard, { backgroundColor: colors.card }]}
      onPress={() => {
        onPress();
        // This sheet starts to slide out once the tap's answer has been drawn.
        void waitForPaint().then(closeSheet);
      }}
    >
      <CornerDiscs color={tones[category.tone].tint} size={isNarrow ? 76 : 110} />
      <IconBadge category={category} size={isNarrow ? 38 : 46} isRound isFilled />
      <View>
        <Text preset={isNarrow ? 'label' : 'headline'}>{title}</Text>
        <Caption>{subtitle}</Caption>
      </View>
    </Touchable>
  );
}

/** Reaches everything that can be added or logged, from any tab. */
export function AddSheet() {
  const t = useTranslate();
  const { formatClockTime, formatInteger, formatMetric } = useFormatter();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const { totals, budget } = useQuery(readTodayIntake);
  const options: AddOption[] = [
    {
      category: CATEGORIES.task,
      title: t('add.task'),
      subtitle: t('add.taskHint'),
      onPress: () => openSheet(<TaskSheet />),
    },
    {
      category: CATEGORIES.calendar,
      title: t('add.block'),
      subtitle: t('add.blockHint'),
      onPress: () => openSheet(<BlockSheet date={today} />),
    },
    {
      category: CATEGORIES.water,
      title: t('metrics.water'),
      subtitle: t('common.valueOfTarget', {
        value: formatInteger(totals.waterMl),
        target: formatMetric('water', budget.waterGoalMl),
      }),
      onPress: () => openSheet(<IntakeSheet kind="water" />),
    },
    {
      category: CATEGORIES.caffeine,
      title: t('metrics.caffeine'),
      subtitle: t('intake.cutoffAt', { time: formatClockTime(budget.caffeineCutoff) }),
      onPress: () => openSheet(<IntakeSheet kind="caffeine" />),
    },
    {
      category: CATEGORIES.mood,
      title: t('mood.title'),
      subtitle: t('add.moodHint'),
      onPress: () => openSheet(<MoodSheet />),
    },
    {
      category: CATEGORIES.pulse,
      title: t('pulse.title'),
      subtitle: t('add.pulseHint'),
      onPress: () => navigation.navigate('Pulse'),
    },
  ];
  return (
    <Sheet title={t('add.title')}>
      {chunk(options, 2).map((pair) => (
        <Row key={pair[0].title} align="stretch">
          {pair.map((option) => (
            <OptionCard key={option.title} {...option} />
          ))}
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 18, padding: 14, borderRadius: RADIUS.card, overflow: 'hidden' },
  narrowCard: { gap: 10, padding: 12, paddingRight: 4 },
});
