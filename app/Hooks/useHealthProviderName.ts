import { useAppContext, useTranslate } from '@Contexts/contexts';

export function useHealthProviderName(): string {
  const t = useTranslate();
  return t(`health.providers.${useAppContext().health.provider}`);
}
