import { useBusyAction } from '@Hooks/useBusyAction';

import { type ActionButtonProps, Button } from './Button';

/** Shows a spinner from the tap until `onPress` has finished, and a toast if that fails. */
export function BusyButton({ onPress, ...props }: ActionButtonProps) {
  const { isBusy, runBusyAction } = useBusyAction();
  return <Button {...props} isBusy={isBusy} onPress={() => runBusyAction(onPress)} />;
}
