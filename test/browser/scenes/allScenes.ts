import { FOCUS_SCENES, HOME_SCENES, ONBOARDING_SCENES } from './dayScenes';
import { HEALTH_SCENES, PULSE_SCENES, SETTINGS_SCENES } from './deviceScenes';
import { LONG_TITLE_SCENES } from './longTitleScenes';
import { MORE_SCENES, PREMIUM_SCENES } from './moreScenes';
import { PLAN_SCENES } from './planScenes';

export const ALL_SCENES = [
  ...ONBOARDING_SCENES,
  ...HOME_SCENES,
  ...PLAN_SCENES,
  ...FOCUS_SCENES,
  ...HEALTH_SCENES,
  ...PULSE_SCENES,
  ...SETTINGS_SCENES,
  ...PREMIUM_SCENES,
  ...MORE_SCENES,
  ...LONG_TITLE_SCENES,
];
