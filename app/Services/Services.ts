import type { Database } from '@Database/database';
import type { ComponentType } from 'react';

import type { Archiver } from './Archiver';
import type { Billing } from './Billing';
import type { CalendarSource } from './CalendarSource';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Device } from './Device';
import type { FileExchange } from './FileExchange';
import type { FileStorage } from './FileStorage';
import type { HealthSource } from './HealthSource';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NotificationScheduler } from './NotificationScheduler';
import type { PulseCamera } from './PulseCamera';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Services {
  openDatabase(): Database;
  generateId(): string;
  clock: Clock;
  device: Device;
  keyValueStorage: KeyValueStorage;
  health: HealthSource;
  calendar: CalendarSource;
  notifications: NotificationScheduler;
  billing: Billing;
  pulseCamera: PulseCamera;
  files: FileStorage;
  archiver: Archiver;
  fileExchange: FileExchange;
  /** Mounted through `openSheet`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
