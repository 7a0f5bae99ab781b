import { showToast, type Toast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext } from '@Contexts/contexts';
import type { AppContext } from '@UseCases/context';

import { useRunAction } from './useRunAction';

/** Returns a function that confirms a change with a haptic and a toast that offers Undo. */
export function useShowUndoToast() {
  const { device, i18n } = useAppContext();
  const runAction = useRunAction();

  return function showUndoToast(toast: Toast, undo: (context: AppContext) => void) {
    device.playHaptic(toast.category === CATEGORIES.warning ? 'warning' : 'success');
    showToast({
      ...toast,
      action: { label: i18n.t('common.undo'), onPress: () => runAction(undo) },
    });
  };
}
