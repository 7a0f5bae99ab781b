import { ListRow } from '@Components/ListRow';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { useHealthProviderName } from '@Hooks/useHealthProviderName';
import { useQuery } from '@Hooks/useQuery';
import { useAppSelector } from '@Store/store';
import { readHealthLinkStatus } from '@UseCases/Health/readHealth';

/** A list row with the state of the Health link. */
export function HealthRow({ onPress }: { onPress: () => void }) {
  const t = useTranslate();
  const isLinked = useQuery(readHealthLinkStatus) === 'linked';
  const hasFailed = useAppSelector(({ device }) => device.healthSync.status === 'failed');
  const linkedText = t(hasFailed ? 'health.failedTitle' : 'health.linked');
  return (
    <ListRow
      category={CATEGORIES.health}
      title={useHealthProviderName()}
      subtitle={isLinked ? linkedText : t('common.notLinked')}
      onPress={onPress}
    />
  );
}
