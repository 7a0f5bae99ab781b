import { Geologica_300Light } from '@expo-google-fonts/geologica/300Light';
import { Geologica_500Medium } from '@expo-google-fonts/geologica/500Medium';
import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import { mapValues, memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import type { Theme } from './theme';

export const FONT_ASSETS = { Geologica_300Light, Geologica_500Medium, Geologica_600SemiBold };

function definePreset(fontFamily: keyof typeof FONT_ASSETS, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_PRESETS = StyleSheet.create({
  timer: { ...definePreset('Geologica_500Medium', 60, 72), fontVariant: ['tabular-nums'] },
  display: definePreset('Geologica_600SemiBold', 42, 50),
  figure: definePreset('Geologica_600SemiBold', 30, 37),
  title: definePreset('Geologica_600SemiBold', 24, 30),
  heading: definePreset('Geologica_500Medium', 21, 27),
  headline: definePreset('Geologica_500Medium', 17, 22),
  label: definePreset('Geologica_500Medium', 15, 20),
  body: definePreset('Geologica_300Light', 15, 21),
  captionStrong: definePreset('Geologica_500Medium', 13, 17),
  caption: definePreset('Geologica_300Light', 13, 17),
  small: definePreset('Geologica_300Light', 12, 16),
});

export type TextPreset = keyof typeof TEXT_PRESETS;

/** Returns the style of each text colour. Static styles are resolved once, not on every render. */
export const getTextColorStyles = memoize(({ colors, tones }: Theme) =>
  StyleSheet.create({
    ...mapValues(colors, (color) => ({ color })),
    ...mapValues(tones, ({ text }) => ({ color: text })),
  }),
);
