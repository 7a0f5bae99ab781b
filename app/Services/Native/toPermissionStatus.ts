import type { PermissionStatus } from '@Services/PermissionStatus';
import type { PermissionResponse } from 'expo';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  // Android also reports 'denied' while it would still show the prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}
