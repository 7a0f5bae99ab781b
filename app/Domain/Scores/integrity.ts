import { countHabitProgress } from '@Domain/Habits/habitProgress';
import { calculateIntakeTotals } from '@Domain/Intake/intakeTotals';
import { type Block, isWorkType } from '@Domain/Plan/block';
import { sumBy } from 'es-toolkit';

import type { DayRecords } from './dayRecords';

type IntegrityPartName = 'blocks' | 'focus' | 'habits' | 'water' | 'caffeine';

const WEIGHTS: Record<IntegrityPartName, number> = {
  blocks: 40,
  focus: 30,
  habits: 20,
  water: 5,
  caffeine: 5,
};

interface PartProgress {
  name: IntegrityPartName;
  achieved: number;
  target: number;
}

export interface IntegrityPart extends PartProgress {
  points: number;
  maxPoints: number;
}

interface Integrity {
  score: number;
  /** Only the parts with something due. Their `maxPoints` add up to 100. */
  parts: IntegrityPart[];
}

/** Generated meals, rests and movement count only when ticked. Habit blocks count as habits. */
export function countsAsPlanned(block: Block): boolean {
  if (block.habitId !== null || block.replanned) return false;
  const isSuggestion = block.source === 'generated' && !isWorkType(block.type);
  return block.done || !isSuggestion;
}

export function sumFocusMin({ focusSessions }: Pick<DayRecords, 'focusSessions'>): number {
  return sumBy(focusSessions, ({ actualMin }) => actualMin);
}

export function hasLogOrTick(day: DayRecords): boolean {
  return (
    day.intakeLogs.length > 0 ||
    day.focusSessions.length > 0 ||
    day.blocks.some(({ done }) => done) ||
    day.habitLogs.some(({ done }) => done)
  );
}

function listProgress(day: DayRecords): PartProgress[] {
  const blocks = day.blocks.filter(countsAsPlanned);
  const habits = countHabitProgress(day.habits, day.habitLogs, day.frame.date);
  const intake = calculateIntakeTotals(day.intakeLogs, day.goals, day.frame);
  const keptCaffeineBudget = hasLogOrTick(day) && !intake.isOverCap && !intake.hasLateCaffeine;
  return [
    { name: 'blocks', achieved: blocks.filter(({ done }) => done).length, target: blocks.length },
    { name: 'focus', achieved: sumFocusMin(day), target: day.goals.focusTargetMin },
    { name: 'habits', achieved: habits.doneCount, target: habits.dueCount },
    { name: 'water', achieved: intake.waterMl, target: day.goals.waterGoalMl },
    { name: 'caffeine', achieved: keptCaffeineBudget ? 1 : 0, target: 1 },
  ];
}

export function calculateIntegrity(day: DayRecords): Integrity {
  const dueParts = listProgress(day).filter(({ target }) => target > 0);
  const totalWeight = sumBy(dueParts, ({ name }) => WEIGHTS[name]);
  const parts = dueParts.map((part) => {
    const maxPoints = (100 * WEIGHTS[part.name]) / totalWeight;
    return { ...part, maxPoints, points: maxPoints * Math.min(1, part.achieved / part.target) };
  });
  return { score: Math.round(sumBy(parts, ({ points }) => points)), parts };
}
