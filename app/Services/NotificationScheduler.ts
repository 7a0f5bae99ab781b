import type { PermissionStatus } from './PermissionStatus';

export interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  /** Handed to `subscribeToTaps` listeners. */
  kind: string;
  trigger: { type: 'daily'; hour: number; minute: number } | { type: 'date'; instantMs: number };
}

export interface NotificationScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android channel. Call it before `requestPermission` and `schedule`. */
  setChannelName(name: string): Promise<void>;
  /** False when Android falls back to inexact alarms, which may arrive late. */
  canScheduleExactly(): boolean;
  openExactAlarmSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: (kind: string) => void): () => void;
}
