import { ChartFrame } from '@Components/Charts/ChartFrame';
import { createDotPath } from '@Components/Charts/createDotPath';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import type { HabitDay } from '@Domain/Habits/habitDay';
import { useCardContentWidth } from '@Hooks/useContentWidth';
import { HISTORY_WEEK_COUNT } from '@UseCases/Habits/readHabits';
import { G, Path } from 'react-native-svg';

const LABEL_WIDTH = 32;
const CELL_GAP = 4;

/** One column a week. `days` starts on the first day of a week. */
export function HistoryGrid({ days }: { days: HabitDay[] }) {
  const t = useTranslate();
  const { colors, tones } = useTheme();
  const { formatDate } = useFormatter();
  const width = useCardContentWidth();
  const step = (width - LABEL_WIDTH) / HISTORY_WEEK_COUNT;
  const getX = (weekIndex: number) => LABEL_WIDTH + (weekIndex + 0.5) * step;
  const getY = (dayIndex: number) => ((dayIndex % 7) + 0.5) * step;
  const createDots = (states: HabitDay['state'][]) =>
    createDotPath(
      days.flatMap(({ state }, index) =>
        states.includes(state) ? [[getX(Math.floor(index / 7)), getY(index)]] : [],
      ),
    );
  return (
    <ChartFrame
      summary={t('habits.gridSummary', {
        count: days.filter(({ state }) => state === 'done').length,
      })}
      width={width}
      height={7 * step}
      plotLeft={width}
      xLabels={[1, 7, 13].map((weekIndex) => ({
        position: getX(weekIndex),
        text: formatDate(days[7 * weekIndex].date),
      }))}
      yLabels={[0, 2, 4, 6].map((index) => ({
        position: getY(index),
        text: formatDate(days[index].date, 'shortWeekday'),
      }))}
    >
      <G strokeLinecap="round" strokeWidth={step - CELL_GAP}>
        <Path d={createDots(['done'])} stroke={tones.green.fill} />
        <Path d={createDots(['missed', 'due', 'skipped'])} stroke={colors.field} />
        <Path d={createDots(['skipped'])} stroke={tones.green.fill} strokeWidth={5} />
        <Path d={createDots(['notDue'])} stroke={colors.field} strokeWidth={4} />
      </G>
    </ChartFrame>
  );
}
