import { ListCard } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { Caption } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import type { IntegrityPart } from '@Domain/Scores/integrity';
import { useQuery } from '@Hooks/useQuery';
import { readTodayOverview } from '@UseCases/Scores/readTodayOverview';
import { maxBy } from 'es-toolkit';

import { ScoreSheet } from './ScoreSheet';

export function IntegritySheet() {
  const t = useTranslate();
  const { formatInteger, formatMetric } = useFormatter();
  const { integrity, intake } = useQuery(readTodayOverview);
  const getOpenPoints = ({ points, maxPoints }: IntegrityPart) =>
    Math.round(maxPoints) - Math.round(points);
  // A caffeine budget that was broken cannot be restored today.
  const improvableParts = integrity.parts.filter(
    (part) => part.name !== 'caffeine' && getOpenPoints(part) > 0,
  );
  const bestPart = maxBy(improvableParts, getOpenPoints);

  function describeProgress({ name, achieved, target }: IntegrityPart): string {
    if (name === 'caffeine') {
      if (intake.isOverCap || intake.hasLateCaffeine)
        return t(intake.isOverCap ? 'intake.overCap' : 'intake.afterCutoff');
      return t(achieved > 0 ? 'integrity.caffeineKept' : 'integrity.caffeinePending');
    }
    const targets = {
      water: formatMetric('water', target),
      focus: t('units.minutes', { value: target }),
      blocks: target,
      habits: target,
    };
    return t('common.valueOfTarget', { value: formatInteger(achieved), target: targets[name] });
  }

  return (
    <ScoreSheet
      metric="integrity"
      value={integrity.score}
      advice={
        bestPart
          ? t('integrity.advice', {
              part: t(`integrity.parts.${bestPart.name}`),
              points: getOpenPoints(bestPart),
            })
          : t('integrity.complete')
      }
    >
      <ListCard>
        {integrity.parts.map((part) => (
          <ListRow
            key={part.name}
            category={CATEGORIES[part.name === 'blocks' ? 'task' : part.name]}
            title={t(`integrity.parts.${part.name}`)}
            subtitle={describeProgress(part)}
            value={`${Math.round(part.points)} / ${Math.round(part.maxPoints)}`}
          />
        ))}
      </ListCard>
      <Caption>{t('integrity.explanation')}</Caption>
    </ScoreSheet>
  );
}
