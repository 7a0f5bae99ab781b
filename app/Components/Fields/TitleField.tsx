import { useTranslate } from '@Contexts/contexts';
import { useCardContentWidth } from '@Hooks/useContentWidth';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { Platform } from 'react-native';

import { TextField } from './TextField';

/** Above the font's average, since lines break between words. */
const CHARACTER_WIDTH = 10;

/** A title is one paragraph, and its field grows so that all of it shows. */
export function TitleField({ onChange, ...props }: FieldProps<string>) {
  const t = useTranslate();
  const lineCount = Math.ceil((props.value.length * CHARACTER_WIDTH) / useCardContentWidth());
  return (
    <TextField
      {...props}
      multiline
      isLabelInline
      label={t('common.title')}
      // A phone's field grows by itself, and would take this as a maximum.
      numberOfLines={Platform.select({ web: Math.max(1, lineCount) })}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChange={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
    />
  );
}
