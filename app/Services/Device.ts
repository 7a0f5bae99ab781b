export interface RegionalPreferences {
  /** The device's language codes in order of preference. */
  languageCodes: string[];
  /** The BCP 47 tag that formats numbers. */
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Device {
  getRegionalPreferences(): RegionalPreferences;
  playHaptic(effect: HapticEffect): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Applies the theme to system UI such as the keyboard and pickers. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  openAppSettings(): Promise<void>;
  /** Reports moves between foreground and background. Returns an unsubscriber. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}
