import { type Habit, HABIT_WINDOWS } from '@Domain/Habits/habit';
import { type Block, BLOCK_TYPE_DEFAULTS, type BlockType, type TitleKey } from '@Domain/Plan/block';
import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { hasOverlap } from '@Domain/Time/interval';
import { floorToStep } from '@Domain/Time/rounding';
import { HOUR_MIN } from '@Domain/Time/units';
import { clamp } from 'es-toolkit';

import { type Candidate, ESSENTIAL_WEIGHT } from './candidate';
import { getLongestGapMin, getRequestedInterval, listGaps, type PlanningDay } from './planningDay';
import { LOW_READINESS_SCORE } from './readiness';

const MEAL_MIN = 45;
const SHORTEST_MEAL_MIN = 30;

type Template = Omit<Candidate, 'content' | 'weight'> & { titleKey: TitleKey; type: BlockType };

function createDayOffsets({ frame }: PlanningDay) {
  return {
    afterWaking: (hours: number) => frame.wakeMin + hours * HOUR_MIN,
    beforeBedtime: (hours: number) => frame.bedtimeMin - hours * HOUR_MIN,
  };
}

function listMealTemplates(day: PlanningDay): Template[] {
  const { afterWaking, beforeBedtime } = createDayOffsets(day);
  const wakesInMorning = day.frame.wakeMin >= 4 * HOUR_MIN && day.frame.wakeMin <= 11 * HOUR_MIN;
  const meals = [
    {
      titleKey: wakesInMorning ? 'lunch' : 'firstMeal',
      window: { start: afterWaking(4.5), end: afterWaking(8) },
      preferredStartMin: afterWaking(5.5),
    },
    {
      titleKey: wakesInMorning ? 'dinner' : 'secondMeal',
      window: { start: beforeBedtime(5.5), end: beforeBedtime(2) },
      preferredStartMin: beforeBedtime(4),
    },
  ] as const;
  return meals.map((meal) => {
    const longestGapMin = floorToStep(getLongestGapMin(listGaps(day, meal.window)), SLOT_MIN);
    const durationMin = clamp(longestGapMin, SHORTEST_MEAL_MIN, MEAL_MIN);
    return { ...meal, type: 'meal', durationMin, isRequired: true, reason: 'mealtime' };
  });
}

function listRecoveryTemplates(day: PlanningDay): Template[] {
  const { afterWaking, beforeBedtime } = createDayOffsets(day);
  const { dip } = day.curve;
  const templates: Template[] = [
    {
      titleKey: 'rest',
      type: 'rest',
      durationMin: 15,
      window: dip
        ? { start: dip.start - SLOT_MIN, end: dip.end + SLOT_MIN }
        : { start: afterWaking(7), end: afterWaking(9) },
      reason: dip ? 'dip' : 'break',
    },
    {
      titleKey: 'move',
      type: 'move',
      durationMin: 30,
      window: { start: afterWaking(6), end: beforeBedtime(3) },
      preferredStartMin: beforeBedtime(5),
      reason: 'movement',
    },
    {
      titleKey: 'windDown',
      type: 'rest',
      durationMin: 30,
      window: { start: beforeBedtime(1), end: beforeBedtime(0) },
      preferredStartMin: beforeBedtime(0.5),
      reason: 'bedtime',
    },
  ];
  if (day.readiness.score < LOW_READINESS_SCORE) {
    templates.push({
      titleKey: 'secondRest',
      type: 'rest',
      durationMin: 15,
      window: { start: afterWaking(3), end: afterWaking(5) },
      preferredStartMin: afterWaking(4),
      reason: 'lowReadiness',
    });
  }
  return templates;
}

/** A user's own block stands in for a template of its type: a run at any time, a meal near mealtime. */
function coversTemplate(day: PlanningDay, block: Block, template: Template): boolean {
  if (block.titleKey !== null) return block.titleKey === template.titleKey;
  if (block.type !== template.type) return false;
  return (
    block.type === 'move' || hasOverlap(getRequestedInterval(day.frame, block), template.window)
  );
}

function createHabitCandidate(day: PlanningDay, habit: Habit): Candidate {
  const { afterWaking, beforeBedtime } = createDayOffsets(day);
  const thirdMin = (day.frame.bedtimeMin - day.frame.wakeMin) / HABIT_WINDOWS.length;
  const start = day.frame.wakeMin + HABIT_WINDOWS.indexOf(habit.window) * thirdMin;
  const preferredStarts = {
    morning: afterWaking(0.5),
    afternoon: afterWaking(6.5),
    evening: beforeBedtime(2.5),
  };
  return {
    content: { title: habit.name, type: 'custom', demand: 'low', habitId: habit.id },
    durationMin: habit.durationMin,
    weight: ESSENTIAL_WEIGHT,
    window: { start, end: start + thirdMin },
    preferredStartMin: preferredStarts[habit.window],
    reason: 'habitWindow',
  };
}

/** Returns the meals, rests, movement and habits that the day does not have yet. */
export function listSelfCareCandidates(day: PlanningDay): Candidate[] {
  const keptBlocks = [...day.fixedBlocks, ...day.movableBlocks];
  const { deletedKeys } = day.dayPlan;
  const templateCandidates = [...listMealTemplates(day), ...listRecoveryTemplates(day)]
    .filter(({ titleKey }) => !deletedKeys.includes(titleKey))
    .filter((template) => !keptBlocks.some((block) => coversTemplate(day, block, template)))
    .map(({ titleKey, type, ...timing }) => ({
      ...timing,
      weight: ESSENTIAL_WEIGHT,
      content: {
        title: day.translateTitle(titleKey),
        titleKey,
        type,
        demand: BLOCK_TYPE_DEFAULTS[type].demand,
      },
    }));
  const habitCandidates = day.openHabits
    .filter(
      ({ id }) => !deletedKeys.includes(id) && !keptBlocks.some(({ habitId }) => habitId === id),
    )
    .map((habit) => createHabitCandidate(day, habit));
  return [...templateCandidates, ...habitCandidates];
}
