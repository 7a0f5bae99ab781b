import { useFormatter } from '@Contexts/contexts';
import { useAppSelector } from '@Store/store';
import { useTranslation } from 'react-i18next';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const lastExportMs = useAppSelector(({ flags }) => flags.lastExportMs);
  return lastExportMs === null
    ? t('data.neverExported')
    : t('data.lastExport', { time: formatDateTime(lastExportMs) });
}
