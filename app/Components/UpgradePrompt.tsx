import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { useNavigation } from '@react-navigation/native';
import { flagsSlice, type PromptName } from '@Store/flagsSlice';
import { useAppSelector } from '@Store/store';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';

import { Notice } from './Notice';

/** Offers premium where a premium feature would be, until it is dismissed or premium is active. */
export function UpgradePrompt({ name }: { name: PromptName }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { store } = useAppContext();
  const { isPremium } = useQuery(readFeatureAccess);
  const isDismissed = useAppSelector(({ flags }) => flags.dismissedPrompts.includes(name));
  if (isPremium || isDismissed) return null;
  return (
    <Notice
      category={CATEGORIES.premium}
      title={t(`paywall.headlines.${name}`)}
      message={t(`paywall.benefits.${name}`)}
      action={{
        label: t('paywall.see'),
        onPress: () => navigation.navigate('Paywall', { source: name }),
      }}
      onDismiss={() => store.dispatch(flagsSlice.actions.dismissPrompt(name))}
    />
  );
}
