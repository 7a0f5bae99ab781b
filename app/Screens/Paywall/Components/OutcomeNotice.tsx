import { Notice } from '@Components/Notice';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import type { StoreOutcome } from '@UseCases/Premium/purchasePremium';

/** A success needs no notice, because the screen changes, and neither does the user's own cancel. */
export function OutcomeNotice({ outcome }: { outcome: StoreOutcome | null }) {
  const t = useTranslate();
  if (
    outcome === null ||
    outcome === 'purchased' ||
    outcome === 'restored' ||
    outcome === 'cancelled'
  )
    return null;
  const isFailure = outcome !== 'pending' && outcome !== 'nothingToRestore';
  return (
    <Notice
      category={isFailure ? CATEGORIES.warning : CATEGORIES.information}
      title={t(`paywall.outcomes.${outcome}.title`)}
      message={t(`paywall.outcomes.${outcome}.message`)}
    />
  );
}
