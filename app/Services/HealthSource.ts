import type { HealthSamples } from '@Domain/Health/healthSamples';
import type { LocalDate } from '@Domain/Time/localDate';

export interface HealthSource {
  provider: 'appleHealth' | 'healthConnect';
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. iOS does not reveal the answer. */
  requestAccess(): Promise<void>;
  /** Opens the system screen where the user changes the read permissions. */
  openAccessSettings(): Promise<void>;
  /** Resolves with null when nothing may be read. Rejects when a query fails or the phone is locked. */
  getDay(date: LocalDate): Promise<HealthSamples | null>;
}
