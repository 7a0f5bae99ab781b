import type { PermissionStatus } from '@Services/PermissionStatus';

interface PermissionState {
  permission: PermissionStatus;
  /** The status that a request produces while `permission` is undetermined. */
  permissionAnswer: PermissionStatus;
}

export function createPermissionState(): PermissionState {
  return { permission: 'undetermined', permissionAnswer: 'granted' };
}

export function createPermissionMethods(state: PermissionState) {
  return {
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.permissionAnswer;
      return state.permission;
    },
  };
}
