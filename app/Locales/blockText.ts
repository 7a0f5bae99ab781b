import type { Block } from '@Domain/Plan/block';
import type { Obstacle } from '@Domain/Plan/placeBlock';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import type { TFunction } from 'i18next';

export function getBlockTitle(t: TFunction, { title, titleKey }: Block): string {
  return titleKey === null ? title : t(`block.titles.${titleKey}`);
}

/** Appends the part number to the title of a split task. */
export function getBlockViewTitle(t: TFunction, { block, part }: BlockView): string {
  const title = getBlockTitle(t, block);
  return part === null ? title : `${title} (${part.number}/${part.count})`;
}

export function describeObstacle(t: TFunction, obstacle: Obstacle): string {
  if (obstacle.kind === 'endOfDay') return t('block.obstacles.endOfDay');
  const title =
    obstacle.kind === 'calendarEvent'
      ? obstacle.event.title || t('plan.busy')
      : getBlockTitle(t, obstacle.block);
  return t(`block.obstacles.${obstacle.kind}`, { title });
}

export function describeBlockState(t: TFunction, { block, isMissed }: BlockView): string | null {
  if (block.skipped) return t('block.states.skipped');
  if (block.replanned) return t('block.states.replanned');
  return isMissed ? t('block.states.missed') : null;
}
