import { LOCALES, THEME_PREFERENCES } from '@Domain/Settings/settings';
import * as z from 'zod';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']);

/** The query parameters of the preview. docs/development.md describes each. */
const previewOptionsSchema = z.object({
  data: z.enum(['none', 'onboarded', 'week', '90days', '5years']).default('none'),
  habits: z.coerce.number().default(3),
  cards: z.coerce.number().default(5),
  time: z.iso.datetime({ local: true, precision: -1 }).optional(),
  timeZone: z.string().optional(),
  language: z.enum(LOCALES).default('en'),
  clock: z.enum(['12', '24']).default('24'),
  theme: z.enum(THEME_PREFERENCES).optional(),
  tier: z.enum(['free', 'premium']).default('free'),
  screen: z.string().optional(),
  snapshot: z.stringbool().default(false),
  insets: z.stringbool().default(false),
  fontScale: z.coerce.number().default(1),
  health: z
    .enum(['granted', 'denied', 'unavailable', 'partial', 'inBed', 'failing', 'slow'])
    .default('granted'),
  billing: z
    .enum(['sandbox', 'cancelled', 'unreachable', 'refused', 'slow', 'pending'])
    .default('sandbox'),
  calendar: permissionSchema.optional(),
  notifications: z.enum([...permissionSchema.options, 'inexact']).optional(),
  camera: permissionSchema.default('undetermined'),
  pulse: z
    .enum(['clean', 'weak', 'noise', 'uncovered', 'lifted', 'noTorch', 'noCamera', 'interrupted'])
    .default('clean'),
  pulseSpeed: z.coerce.number().default(1),
  storage: z.enum(['working', 'full', 'broken']).default('working'),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
