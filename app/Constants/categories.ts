import type { Block } from '@Domain/Plan/block';
import Ionicons from '@expo/vector-icons/Ionicons';

import type { ToneName } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Category {
  icon: IconName;
  tone: ToneName;
}

/** The icon and colour of each block type and feature, wherever it appears. */
export const CATEGORIES = {
  deep: { icon: 'flash', tone: 'indigo' },
  shallow: { icon: 'file-tray', tone: 'sky' },
  rest: { icon: 'leaf', tone: 'teal' },
  move: { icon: 'walk', tone: 'green' },
  meal: { icon: 'restaurant', tone: 'orange' },
  custom: { icon: 'star', tone: 'pink' },
  task: { icon: 'checkbox', tone: 'indigo' },
  calendar: { icon: 'calendar', tone: 'pink' },
  work: { icon: 'briefcase', tone: 'sky' },
  water: { icon: 'water', tone: 'sky' },
  caffeine: { icon: 'cafe', tone: 'orange' },
  mood: { icon: 'happy', tone: 'amber' },
  energy: { icon: 'flash', tone: 'indigo' },
  sleepQuality: { icon: 'moon', tone: 'teal' },
  pulse: { icon: 'heart', tone: 'red' },
  health: { icon: 'heart', tone: 'red' },
  focus: { icon: 'timer', tone: 'indigo' },
  habits: { icon: 'repeat', tone: 'green' },
  experiments: { icon: 'flask', tone: 'teal' },
  vision: { icon: 'images', tone: 'pink' },
  analytics: { icon: 'stats-chart', tone: 'sky' },
  review: { icon: 'trophy', tone: 'amber' },
  energyTwin: { icon: 'analytics', tone: 'indigo' },
  autopilot: { icon: 'navigate', tone: 'teal' },
  shutdown: { icon: 'moon', tone: 'pink' },
  reminders: { icon: 'notifications', tone: 'amber' },
  premium: { icon: 'sparkles', tone: 'amber' },
  privacy: { icon: 'shield-checkmark', tone: 'green' },
  export: { icon: 'share', tone: 'orange' },
  import: { icon: 'download', tone: 'sky' },
  information: { icon: 'information-circle', tone: 'sky' },
  success: { icon: 'checkmark-circle', tone: 'green' },
  warning: { icon: 'alert-circle', tone: 'amber' },
  error: { icon: 'close-circle', tone: 'red' },
  bodyBattery: { icon: 'battery-charging', tone: 'sky' },
  integrity: { icon: 'ribbon', tone: 'teal' },
  focusMin: { icon: 'timer', tone: 'indigo' },
  sleepMin: { icon: 'bed', tone: 'indigo' },
  hrvMs: { icon: 'pulse', tone: 'teal' },
  restingHr: { icon: 'heart', tone: 'red' },
  steps: { icon: 'footsteps', tone: 'green' },
  activeKcal: { icon: 'flame', tone: 'orange' },
  caffeineMg: { icon: 'cafe', tone: 'orange' },
} as const satisfies Record<string, Category>;

export function getBlockCategory({ type, habitId }: Block): Category {
  return habitId === null ? CATEGORIES[type] : CATEGORIES.habits;
}
