import { blockRepository } from '@Database/Repositories/blockRepository';
import { taskRepository } from '@Database/Repositories/taskRepository';
import { type Block, hasEnded, isOpen } from '@Domain/Plan/block';
import { canPlanOnDate } from '@Domain/Plan/Rebuild/eligibleTasks';
import { getTaskContent } from '@Domain/Plan/Rebuild/taskCandidates';
import { getTaskDefaults, type Task, type TaskInput, taskInputSchema } from '@Domain/Tasks/task';
import type { LocalDate } from '@Domain/Time/localDate';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getNowTimestamp, getToday } from '@UseCases/Day/currentDay';
import { readFirstOpenDate } from '@UseCases/Plan/rebuildDay';
import { replaceBlocks, syncTaskCompletion, trimTaskBlocks } from '@UseCases/Plan/writeBlocks';
import { readSettings } from '@UseCases/Settings/readSettings';

export function readTaskDefaults(context: AppContext) {
  return getTaskDefaults(readSettings(context), getToday(context));
}

export function createTask(context: AppContext, input: TaskInput): Task {
  return {
    ...taskInputSchema.parse(input),
    id: context.generateId(),
    createdAt: getNowTimestamp(context),
    completedAt: null,
  };
}

export function addTasks(context: AppContext, inputs: TaskInput[]): Task[] {
  const tasks = inputs.map((input) => createTask(context, input));
  commitChanges(context, () =>
    tasks.forEach((task) => taskRepository.save(context.database, task)),
  );
  return tasks;
}

/** Stores `task` and updates its blocks that are still ahead, inside the caller's transaction. */
export function writeTask(context: AppContext, task: Task): void {
  const nowMs = context.clock.getNowMs();
  const firstOpenDate = readFirstOpenDate(context);
  const updateBlock = (block: Block): Block[] => {
    if (!isOpen(block) || hasEnded(block, nowMs)) return [block];
    if (block.source === 'user') return [{ ...block, title: task.title }];
    return canPlanOnDate(task, block.date, firstOpenDate)
      ? [{ ...block, ...getTaskContent(task) }]
      : [];
  };
  taskRepository.save(context.database, task);
  const blocks = blockRepository.listByTask(context.database, task.id);
  replaceBlocks(context, blocks, blocks.flatMap(updateBlock));
  trimTaskBlocks(context, task.id);
}

export function updateTask(context: AppContext, task: Task, input: TaskInput): void {
  commitChanges(context, () => {
    writeTask(context, { ...task, ...taskInputSchema.parse(input) });
    syncTaskCompletion(context, task.id);
  });
}

export function postponeTask(
  context: AppContext,
  task: Task,
  earliestDate: LocalDate | null,
): void {
  commitChanges(context, () => writeTask(context, { ...task, earliestDate }));
}
