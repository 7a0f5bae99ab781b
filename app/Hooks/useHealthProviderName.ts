import { useAppContext } from '@Contexts/contexts';
import { useTranslation } from 'react-i18next';

export function useHealthProviderName(): string {
  const { t } = useTranslation();
  return t(`health.providers.${useAppContext().health.provider}`);
}
