import type { TableRows } from '@Database/allTables';
import { summarizeSamples } from '@Domain/Health/summarizeSamples';
import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import {
  type Block,
  BLOCK_DEFAULTS,
  BLOCK_TYPE_DEFAULTS,
  type BlockType,
  createBlockTimes,
  getDurationMin,
  isWorkType,
  type TitleKey,
} from '@Domain/Plan/block';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { type ClockTime, shiftClockTime } from '@Domain/Time/clockTime';
import { type DayFrame, getClockTimeInstantMs } from '@Domain/Time/dayFrame';
import { getWeekday } from '@Domain/Time/localDate';
import { toTimestamp } from '@Domain/Time/timeZone';
import type { AppContext } from '@UseCases/context';
import { clamp, range } from 'es-toolkit';

import { createHealthSamples } from '../../test/fakes/createFakeHealthSource';
import { getSampleCoffeeCount, getSampleNight, hashToUnit } from './sampleNights';

const TASK_TITLES = [
  'Write the report',
  'Prepare the workshop',
  'Analyse the survey',
  'Outline the talk',
  'Review the budget',
];

const DAY_OUTLINE: {
  time: ClockTime;
  durationMin: number;
  type: BlockType;
  titleKey: TitleKey | null;
}[] = [
  { time: '09:00', durationMin: 45, type: 'shallow', titleKey: 'shallowWork' },
  { time: '10:00', durationMin: 90, type: 'deep', titleKey: null },
  { time: '11:45', durationMin: 45, type: 'deep', titleKey: null },
  { time: '12:30', durationMin: 45, type: 'meal', titleKey: 'lunch' },
  { time: '13:30', durationMin: 60, type: 'shallow', titleKey: null },
  { time: '15:00', durationMin: 15, type: 'rest', titleKey: 'rest' },
  { time: '16:15', durationMin: 45, type: 'shallow', titleKey: null },
  { time: '18:00', durationMin: 30, type: 'move', titleKey: 'move' },
  { time: '19:00', durationMin: 45, type: 'meal', titleKey: 'dinner' },
  { time: '22:30', durationMin: 30, type: 'rest', titleKey: 'windDown' },
];

function createPlanRows(
  { generateId, i18n }: AppContext,
  frame: DayFrame,
  isWorkDay: boolean,
): Pick<TableRows, 'blocks' | 'tasks' | 'focusSessions'> {
  const { date } = frame;
  const blocks = DAY_OUTLINE.filter(({ type }) => isWorkDay || !isWorkType(type)).map(
    ({ time, durationMin, type, titleKey }): Block => {
      const randomValue = hashToUnit(date + time);
      return {
        ...BLOCK_DEFAULTS,
        ...createBlockTimes(getClockTimeInstantMs(frame, time), durationMin),
        id: generateId(),
        date,
        type,
        titleKey,
        title: titleKey
          ? i18n.t(`block.titles.${titleKey}`)
          : TASK_TITLES[Math.floor(randomValue * 100) % TASK_TITLES.length],
        demand: BLOCK_TYPE_DEFAULTS[type].demand,
        source: 'generated',
        done: randomValue < 0.8,
        taskId: titleKey ? null : generateId(),
      };
    },
  );
  return {
    blocks,
    tasks: blocks.flatMap((block) =>
      block.taskId === null
        ? []
        : {
            ...TASK_DEFAULTS,
            id: block.taskId,
            title: block.title,
            demand: block.demand,
            durationMin: getDurationMin(block),
            createdAt: block.start,
            completedAt: block.end,
          },
    ),
    focusSessions: blocks
      .filter(({ type, done }) => type === 'deep' && done)
      .map((block) => ({
        id: generateId(),
        blockId: block.id,
        date,
        start: block.start,
        end: block.end,
        plannedMin: getDurationMin(block),
        actualMin: getDurationMin(block),
        status: 'completed',
      })),
  };
}

/** Returns the records of one past day of a person whose energy dips after lunch. */
export function createSampleDay(context: AppContext, frame: DayFrame): Partial<TableRows> {
  const { date } = frame;
  const createFields = (time: ClockTime) => ({
    id: context.generateId(),
    date,
    ts: toTimestamp(getClockTimeInstantMs(frame, time)),
  });
  const night = getSampleNight(date);
  const rating = clamp(
    Math.round((night.sleepMin - 300) / 45 + 1.5 * hashToUnit(`energy${date}`)),
    1,
    5,
  );
  const { ts: morning, ...checkInFields } = createFields('07:40');
  const health = summarizeSamples(createHealthSamples(frame, night), frame, morning);
  const waterCount = 5 + Math.floor(4 * hashToUnit(`water${date}`));
  return {
    ...createPlanRows(context, frame, getWeekday(date) % 6 !== 0),
    healthDaily: health ? [health] : [],
    checkIns: [
      {
        ...checkInFields,
        createdAt: morning,
        mood: rating,
        energy: Math.max(1, rating - 1),
        sleepQuality: rating,
        note: '',
        sleepMin: null,
      },
    ],
    moodLogs: [
      { ...createFields('11:00'), mood: null, energy: Math.min(5, rating + 1) },
      { ...createFields('14:45'), mood: 3, energy: Math.max(1, rating - 1) },
      { ...createFields('17:45'), mood: null, energy: rating },
    ],
    intakeLogs: [
      ...range(waterCount).map((index) => ({
        ...QUICK_LOGS.water,
        ...createFields(shiftClockTime('08:00', 90 * index)),
      })),
      ...range(getSampleCoffeeCount(date)).map((index) => ({
        ...QUICK_LOGS.caffeine,
        ...createFields(shiftClockTime('08:15', 130 * index)),
      })),
    ],
    pulseReadings:
      getWeekday(date) === 1
        ? [{ ...createFields('08:00'), bpm: 58 + rating, quality: 'good' }]
        : [],
  };
}
