import { Button } from '@Components/Button';
import { ListCard } from '@Components/Card';
import { DeleteEntryButton } from '@Components/DeleteEntryButton';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { joinDetails } from '@Locales/joinDetails';
import {
  deletePulseReading,
  listPulseReadings,
  savePulseReading,
} from '@UseCases/Pulse/pulseReadings';
import { useState } from 'react';

const PAGE_SIZE = 5;

export function PulseHistory() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const readings = useQuery(listPulseReadings, visibleCount + 1);
  if (readings.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('pulse.history')} />
      <ListCard>
        {readings.slice(0, visibleCount).map((reading) => {
          const title = t('units.bpm', { value: reading.bpm });
          return (
            <ListRow
              key={reading.id}
              category={CATEGORIES.pulse}
              title={title}
              subtitle={joinDetails([
                formatDateTime(Date.parse(reading.ts)),
                t(`pulse.qualities.${reading.quality}`),
              ])}
              trailing={
                <DeleteEntryButton
                  title={title}
                  entry={reading}
                  deleteEntry={deletePulseReading}
                  restoreEntry={savePulseReading}
                />
              }
            />
          );
        })}
        {readings.length > visibleCount && (
          <Button
            isSmall
            variant="text"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount * 2)}
          />
        )}
      </ListCard>
    </>
  );
}
