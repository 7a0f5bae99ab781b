import { DARK_THEME, LIGHT_THEME, type Theme } from '@Constants/theme';

type ColorPair = [name: string, text: string, backgroundLayers: string[]];

const MIN_CONTRAST = 4.5;

/** `layers` are `#RRGGBB` or `#RRGGBBAA` colours, bottom first. Returns channels from 0 to 1. */
function compositeLayers(layers: string[]): number[] {
  return layers.reduce(
    (below, layer) => {
      const channels = (layer.match(/\w\w/g) ?? []).map((hex) => parseInt(hex, 16) / 255);
      const alpha = channels.at(3) ?? 1;
      return below.map((value, index) => alpha * channels[index] + (1 - alpha) * value);
    },
    [0, 0, 0],
  );
}

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(layers: string[]): number {
  const [red, green, blue] = compositeLayers(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(text: string, backgroundLayers: string[]): number {
  const luminances = [[...backgroundLayers, text], backgroundLayers].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tones }: Theme): ColorPair[] {
  const pageSurfaces = ['background', 'card'] as const;
  return [
    ...(['text', 'secondary', 'link'] as const).flatMap((text) =>
      ([...pageSurfaces, 'field', 'raised'] as const).map((surface): ColorPair => [
        `${text} on ${surface}`,
        colors[text],
        [colors[surface]],
      ]),
    ),
    ...pageSurfaces.map((surface): ColorPair => [
      `text on border over ${surface}`,
      colors.text,
      [colors[surface], colors.border],
    ]),
    ...(['primary', 'selectedDate', 'night', 'tabBar'] as const).map((surface): ColorPair => [
      `onPrimary on ${surface}`,
      colors.onPrimary,
      [colors[surface]],
    ]),
    ['tabInactive on tabBar', colors.tabInactive, [colors.tabBar]],
    ...Object.entries(tones).flatMap(([name, { fill, tint, text }]): ColorPair[] => [
      [`onTone on the ${name} fill`, colors.onTone, [fill]],
      [`secondary on the ${name} tint`, colors.secondary, [colors.background, tint]],
      ...pageSurfaces.flatMap((surface): ColorPair[] => [
        [`${name} on ${surface}`, text, [colors[surface]]],
        [`${name} on its tint over ${surface}`, text, [colors[surface], tint]],
      ]),
    ]),
  ];
}

test('calculateContrast matches the WCAG reference values', () => {
  expect(calculateContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(calculateContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text colour of the %s theme has a contrast of at least 4.5', (_, theme) => {
  const contrasts = listColorPairs(theme).map(([name, text, backgroundLayers]) => ({
    name,
    contrast: calculateContrast(text, backgroundLayers),
  }));

  expect(contrasts.filter(({ contrast }) => !(contrast >= MIN_CONTRAST))).toEqual([]);
});
