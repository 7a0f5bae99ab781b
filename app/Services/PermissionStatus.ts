/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
