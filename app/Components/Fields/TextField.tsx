import { Caption } from '@Components/Text';
import { MAX_FONT_SCALE } from '@Constants/layout';
import { TEXT_PRESETS } from '@Constants/typography';
import { useTheme } from '@Contexts/contexts';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Field, fieldStyles } from './Field';

interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  /** Text inside the end of the field, such as a unit or a character count. */
  suffix?: string;
  fill?: boolean;
}

export function TextField({
  label,
  isLabelInline,
  suffix,
  fill,
  value,
  onChange,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  return (
    <Field label={isLabelInline ? undefined : label} error={error} fill={fill}>
      <View style={[fieldStyles.box, { backgroundColor: colors.field }]}>
        <TextInput
          aria-label={label}
          placeholder={isLabelInline ? label : undefined}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.link}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          value={value}
          onChangeText={onChange}
          style={[styles.input, { color: colors.text }, style]}
        />
        {suffix && (
          <Caption style={inputProps.multiline && styles.multilineSuffix}>{suffix}</Caption>
        )}
      </View>
    </Field>
  );
}

interface NumberFieldProps extends FieldProps<number> {
  label: string;
  suffix: string;
  fill?: boolean;
}

/** Anything but digits becomes NaN, so that "2.000" is refused instead of read as 2. */
function parseWholeNumber(text: string): number {
  return /^\s*-?\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function NumberField({ value, onChange, ...props }: NumberFieldProps) {
  const [typedText, setTypedText] = useState(String(value));
  return (
    <TextField
      {...props}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      style={styles.number}
      value={Object.is(parseWholeNumber(typedText), value) ? typedText : String(value)}
      onChange={(text) => {
        setTypedText(text);
        onChange(parseWholeNumber(text));
      }}
    />
  );
}

const styles = StyleSheet.create({
  multilineSuffix: { alignSelf: 'flex-end', marginBottom: 10 },
  number: { fontFamily: TEXT_PRESETS.label.fontFamily, fontSize: TEXT_PRESETS.label.fontSize },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 0,
    fontFamily: TEXT_PRESETS.body.fontFamily,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
