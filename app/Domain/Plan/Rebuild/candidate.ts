import type { Block, PlacementReason } from '@Domain/Plan/block';
import type { Interval } from '@Domain/Time/interval';

/** The solver weight of meals, rests, habits and the user's own blocks. */
export const ESSENTIAL_WEIGHT = 8;

/** Something that a rebuild may place. Times are minutes of the day frame. */
export interface Candidate {
  content: Pick<Block, 'title' | 'type' | 'demand'> &
    Partial<Pick<Block, 'titleKey' | 'taskId' | 'habitId'>>;
  durationMin: number;
  weight: number;
  window: Interval;
  isRequired?: boolean;
  /** Without it, the energy curve decides the time. */
  preferredStartMin?: number;
  /** Without it, the reason is derived from the energy at the chosen time. */
  reason?: PlacementReason;
  /** The existing user block that this candidate stands for. */
  userBlock?: Block;
}
