import * as z from 'zod';

export const MAX_TITLE_LENGTH = 60;

export const idSchema = z.string().min(1).max(100);
/** Limited to this century, so that a mistyped year cannot make an import walk millions of dates. */
export const localDateSchema = z.iso.date().startsWith('20');
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const ratingSchema = z.int().min(1).max(5);
export const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);
export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

/** A rule that spans several fields. Each has a translation under `validation.rules`. */
export type RuleName =
  'sleepEqualsWake' | 'endEqualsStart' | 'earliestAfterDue' | 'timeInFuture' | 'ratingMissing';

/** Returns the `refine` options that report `rule` at `field`. */
export function reportRule(rule: RuleName, field: string) {
  return { path: [field], params: { rule } };
}
