import { showToast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext } from '@Contexts/contexts';
import { describeError } from '@Locales/describeError';
import type { AppContext } from '@UseCases/context';
import { PlacementError } from '@UseCases/Plan/writeBlocks';

export type UserAction = (context: AppContext) => unknown;

/** Returns a function that runs a user action and shows a toast if it throws or rejects. */
export function useRunAction() {
  const context = useAppContext();

  return async function runAction(action: UserAction): Promise<void> {
    try {
      await action(context);
    } catch (error) {
      showErrorToast(context, error);
    }
  };
}

export function showErrorToast({ device, i18n }: AppContext, error: unknown): void {
  device.playHaptic('warning');
  showToast({
    message: describeError(i18n.t, error),
    category: error instanceof PlacementError ? CATEGORIES.warning : CATEGORIES.error,
  });
}
