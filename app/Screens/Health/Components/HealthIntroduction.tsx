import { Button } from '@Components/Button';
import { Introduction } from '@Components/EmptyState';
import { Notice } from '@Components/Notice';
import { Row } from '@Components/Stack';
import { Tag } from '@Components/Tag';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useTranslate } from '@Contexts/contexts';
import { HEALTH_METRICS } from '@Domain/Health/healthDaily';
import { useBusyAction } from '@Hooks/useBusyAction';
import { useDeviceQuery } from '@Hooks/useDeviceQuery';
import { useHealthProviderName } from '@Hooks/useHealthProviderName';
import { useQuery } from '@Hooks/useQuery';
import type { AppContext } from '@UseCases/context';
import { linkHealth } from '@UseCases/Health/linkHealth';
import { readSettings } from '@UseCases/Settings/readSettings';

import { SyncStatus } from './SyncStatus';

function fetchHealthAvailability({ health }: AppContext): Promise<boolean> {
  return health.isAvailable();
}

function LinkControl() {
  const t = useTranslate();
  const { provider } = useAppContext().health;
  const providerName = useHealthProviderName();
  const { isBusy, runBusyAction } = useBusyAction();
  const { status, data: isAvailable } = useDeviceQuery(fetchHealthAvailability);
  if (useQuery(readSettings).healthLinked) return <SyncStatus />;
  if (status !== 'loading' && !isAvailable)
    return (
      <Notice
        category={CATEGORIES.warning}
        title={t('health.unavailableTitle')}
        message={t(`health.unavailable.${provider}`)}
      />
    );
  return (
    <Button
      icon="heart"
      label={t('health.link', { providerName })}
      isBusy={isBusy}
      disabled={!isAvailable}
      onPress={() => runBusyAction(linkHealth)}
    />
  );
}

/** Says what is read before the system asks for permission. */
export function HealthIntroduction() {
  const t = useTranslate();
  return (
    <>
      <Introduction
        category={CATEGORIES.health}
        title={t('health.introTitle')}
        message={t('health.introMessage')}
      />
      <Row wrap gap={8} justify="center">
        {HEALTH_METRICS.map((metric) => (
          <Tag key={metric} {...CATEGORIES[metric]} label={t(`metrics.${metric}`)} />
        ))}
      </Row>
      <LinkControl />
      <Notice
        category={CATEGORIES.privacy}
        title={t('health.privacyTitle')}
        message={t('health.privacyMessage')}
      />
    </>
  );
}
