import { useTranslate } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import type { FieldProps } from '@Hooks/useValidatedForm';

import { TextField } from './TextField';

/** A title is one paragraph, and its field grows so that all of it shows. */
export function TitleField({ onChange, ...props }: FieldProps<string>) {
  const t = useTranslate();
  const charactersPerLine = useIsNarrow() ? 22 : 30;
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
