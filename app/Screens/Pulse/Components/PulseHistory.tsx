import { Button } from '@Components/Button';
import { ListCard } from '@Components/Card';
import { DeleteEntryButton } from '@Components/DeleteEntryButton';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import type { PulseReading } from '@Domain/Pulse/pulseReading';
import { useQuery } from '@Hooks/useQuery';
import { joinDetails } from '@Locales/joinDetails';
import {
  deletePulseReading,
  listPulseReadings,
  savePulseReading,
} from '@UseCases/Pulse/pulseReadings';
import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';

const PAGE_SIZE = 5;

/** Compared by value, since a `reading` loses its identity when its index in the list changes. */
const ReadingRow = memo(function ReadingRow({
  reading,
  timeText,
}: {
  reading: PulseReading;
  timeText: string;
}) {
  const t = useTranslate();
  const title = t('units.bpm', { value: reading.bpm });
  return (
    <ListRow
      category={CATEGORIES.pulse}
      title={title}
      subtitle={joinDetails([timeText, t(`pulse.qualities.${reading.quality}`)])}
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
}, isEqual);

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
        {readings.slice(0, visibleCount).map((reading) => (
          <ReadingRow
            key={reading.id}
            reading={reading}
            timeText={formatDateTime(Date.parse(reading.ts))}
          />
        ))}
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
