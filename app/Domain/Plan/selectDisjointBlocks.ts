import { sortBy } from 'es-toolkit';

import type { Block } from './block';

/** Returns the `candidates` that overlap neither an `existing` block nor an earlier candidate. */
export function selectDisjointBlocks(candidates: Block[], existing: Block[]): Block[] {
  const sortedExisting = sortBy(existing, ['start']);
  const selected: Block[] = [];
  let nextIndex = 0;
  for (const block of sortBy(candidates, ['start'])) {
    while (nextIndex < sortedExisting.length && sortedExisting[nextIndex].end <= block.start)
      nextIndex += 1;
    const neighbors = [selected.at(-1), sortedExisting.at(nextIndex)];
    if (!neighbors.some((other) => other && other.start < block.end && block.start < other.end))
      selected.push(block);
  }
  return selected;
}
