import { mapValues } from 'es-toolkit';

const TONE_FILLS = {
  indigo: '#93A3FF',
  sky: '#4DB6FF',
  teal: '#2CC9C2',
  green: '#45D664',
  orange: '#F7A272',
  pink: '#F785B3',
  amber: '#FFB340',
  red: '#FF7B7B',
};

export type ToneName = keyof typeof TONE_FILLS;

interface Tone {
  fill: string;
  /** The fill at 18% opacity. */
  tint: string;
  /** Readable on the background, a card and the tint. */
  text: string;
}

function createTones(textColors: Record<ToneName, string>): Record<ToneName, Tone> {
  return mapValues(TONE_FILLS, (fill, name) => ({
    fill,
    tint: `${fill}2E`,
    text: textColors[name],
  }));
}

const SHARED_COLORS = {
  primary: '#405DF0',
  onPrimary: '#FFFFFF',
  onPrimaryFaint: '#FFFFFF1F',
  onPrimaryMuted: '#FFFFFF4D',
  onTone: '#17191A',
  tabBar: '#3B3B3B',
  tabInactive: '#C4C6C8',
  selectedDate: '#266BEB',
  night: '#1B2466',
  highlight: '#5CF0E4',
  primaryGlow: '#405DF073',
  shadow: '#00000047',
  backdrop: '#000000A6',
  switchTrack: '#85888C',
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    background: '#232526',
    card: '#303334',
    field: '#3F4145',
    raised: '#3F4145',
    border: '#FFFFFF1A',
    text: '#FFFFFF',
    secondary: '#BEC1C4',
    link: '#A6B4FF',
  },
  tones: createTones({
    indigo: '#AEBAFF',
    sky: '#74C6FF',
    teal: '#45D6CF',
    green: '#55DE73',
    orange: '#F9B48D',
    pink: '#FAA3C6',
    amber: '#FFBC57',
    red: '#FFA0A0',
  }),
};

export type Theme = typeof DARK_THEME;
export type ColorName = keyof Theme['colors'] | ToneName;

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    background: '#FFFFFF',
    card: '#F4F4F3',
    field: '#E7E7E6',
    raised: '#FFFFFF',
    border: '#30333418',
    text: '#303334',
    secondary: '#5A5A5A',
    link: '#3450DD',
  },
  tones: createTones({
    indigo: '#3450DD',
    sky: '#0466AC',
    teal: '#03716D',
    green: '#0A7420',
    orange: '#A2470F',
    pink: '#B41E55',
    amber: '#8F5A00',
    red: '#B92626',
  }),
};

function isToneName(name: ColorName): name is ToneName {
  return name in TONE_FILLS;
}

/** A tone resolves to its text colour. */
export function resolveColor(theme: Theme, name: ColorName): string {
  return isToneName(name) ? theme.tones[name].text : theme.colors[name];
}
