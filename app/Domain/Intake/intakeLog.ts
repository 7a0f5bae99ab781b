import { idSchema, localDateSchema, timestampSchema } from '@Domain/Validation/fields';
import * as z from 'zod';

export const DRINK_TYPES = ['coffee', 'espresso', 'filter', 'tea', 'cola', 'energyDrink'] as const;
export type DrinkType = (typeof DRINK_TYPES)[number];

/** Typical caffeine of one serving. */
export const CAFFEINE_MG_BY_DRINK: Record<DrinkType, number> = {
  coffee: 80,
  espresso: 65,
  filter: 110,
  tea: 45,
  cola: 35,
  energyDrink: 80,
};

export const AMOUNT_SCHEMAS = {
  water: z.int().min(1).max(3000),
  caffeine: z.int().min(1).max(1000),
};

const commonFields = {
  id: idSchema,
  ts: timestampSchema,
  date: localDateSchema,
  drinkType: z.enum(DRINK_TYPES).nullable(),
};

export interface IntakeInput {
  kind: 'water' | 'caffeine';
  /** Millilitres of water or milligrams of caffeine. */
  amount: number;
  drinkType: DrinkType | null;
}
export type IntakeKind = IntakeInput['kind'];
export type IntakeLog = IntakeInput & { id: string; ts: string; date: string };

export const intakeLogSchema: z.ZodType<IntakeLog> = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: z.literal('water'), amount: AMOUNT_SCHEMAS.water }),
  z.object({ ...commonFields, kind: z.literal('caffeine'), amount: AMOUNT_SCHEMAS.caffeine }),
]);

export const QUICK_LOGS: Record<IntakeKind, IntakeInput> = {
  water: { kind: 'water', amount: 250, drinkType: null },
  caffeine: { kind: 'caffeine', amount: CAFFEINE_MG_BY_DRINK.coffee, drinkType: 'coffee' },
};
