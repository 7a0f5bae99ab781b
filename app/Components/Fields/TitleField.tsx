import { FontScaleContext, useTranslate } from '@Contexts/contexts';
import { useCardContentWidth } from '@Hooks/useContentWidth';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { use } from 'react';

import { TextField } from './TextField';

/** Above the font's average, since lines break between words. */
const CHARACTER_WIDTH = 10;

/** A title is one paragraph, and its field grows so that all of it shows. */
export function TitleField({ onChange, ...props }: FieldProps<string>) {
  const t = useTranslate();
  const charactersPerLine = useCardContentWidth() / (CHARACTER_WIDTH * use(FontScaleContext));
  return (
    <TextField
      {...props}
      multiline
      isLabelInline
      label={t('common.title')}
      numberOfLines={Math.max(1, Math.ceil(props.value.length / charactersPerLine))}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChange={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
    />
  );
}
