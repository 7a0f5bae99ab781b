import { requireOptionalNativeModule } from 'expo';

interface ExactAlarmsModule {
  canScheduleExactAlarms(): boolean;
  /** Opens the app's "Alarms & reminders" screen. */
  openSettings(): Promise<void>;
}

/** Null on iOS, which needs no permission for exact delivery. */
export const exactAlarmsModule = requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');
