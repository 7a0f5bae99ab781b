import { useFormatter, useTranslate } from '@Contexts/contexts';
import { useAppSelector } from '@Store/store';

export function useLastExportText(): string {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const lastExportMs = useAppSelector(({ flags }) => flags.lastExportMs);
  return lastExportMs === null
    ? t('data.neverExported')
    : t('data.lastExport', { time: formatDateTime(lastExportMs) });
}
