import type { RuleName } from '@Domain/Validation/fields';
import type { TFunction } from 'i18next';
import type * as z from 'zod';

/** Returns the message that a form shows at a field for a validation issue. */
export function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'custom':
      return t(`validation.rules.${issue.params?.rule as RuleName}`);
    case 'too_small':
      if (issue.origin === 'string') return t('validation.required');
      if (issue.origin === 'array') return t('validation.chooseDay');
      return t('validation.minimum', { value: issue.minimum });
    case 'too_big':
      return t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.maximum', {
        value: issue.maximum,
      });
    default:
      return t(typeof issue.input === 'number' ? 'validation.wholeNumber' : 'validation.choose');
  }
}
