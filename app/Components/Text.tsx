import { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@Constants/layout';
import type { ColorName } from '@Constants/theme';
import { getTextColorStyles, TEXT_PRESETS, type TextPreset } from '@Constants/typography';
import { FontScaleContext, useTheme } from '@Contexts/contexts';
import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { commonStyles } from './commonStyles';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  isCentered?: boolean;
  /** For a layout of fixed size: one line, with limited scaling. */
  isCompact?: boolean;
}

export function Text({
  preset = 'body',
  color = 'text',
  isCentered,
  isCompact,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  // Android scales `lineHeight` past `maxFontSizeMultiplier`, so both sizes are scaled here.
  const scale = Math.min(
    use(FontScaleContext),
    maxFontSizeMultiplier ?? (isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE),
  );
  const { fontSize, lineHeight } = TEXT_PRESETS[preset];
  return (
    <NativeText
      allowFontScaling={false}
      numberOfLines={isCompact ? 1 : undefined}
      {...props}
      style={[
        TEXT_PRESETS[preset],
        scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        isCentered && commonStyles.centeredText,
        getTextColorStyles(theme)[color],
        style,
      ]}
    />
  );
}

/** Secondary text under or beside a title. */
export function Caption(props: TextProps) {
  return <Text preset="caption" color="secondary" {...props} />;
}
