import { BusyButton } from '@Components/BusyButton';
import { ChipField } from '@Components/Fields/ChoiceFields';
import { TimeField } from '@Components/Fields/PickerFields';
import { NumberField } from '@Components/Fields/TextField';
import { Sheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useFormatter, useTranslate } from '@Contexts/contexts';
import {
  AMOUNT_SCHEMAS,
  CAFFEINE_MG_BY_DRINK,
  DRINK_TYPES,
  type DrinkType,
  type IntakeKind,
  QUICK_LOGS,
} from '@Domain/Intake/intakeLog';
import { toClockTime } from '@Domain/Time/clockTime';
import { clockTimeSchema, reportRule } from '@Domain/Validation/fields';
import { useSubmitSheet } from '@Hooks/useSubmitSheet';
import { useValidatedForm } from '@Hooks/useValidatedForm';
import type { AppContext } from '@UseCases/context';
import { getNowMin } from '@UseCases/Day/currentDay';
import { isFutureTime, logIntake } from '@UseCases/Intake/logIntake';
import { useState } from 'react';
import * as z from 'zod';

import { useAnnounceDrink } from './hooks/useAnnounceDrink';

const WATER_PRESETS_ML = [150, 250, 330, 500];

function createFormSchema(context: AppContext, kind: IntakeKind) {
  return z
    .object({
      amount: AMOUNT_SCHEMAS[kind],
      drinkType: z.enum(DRINK_TYPES).nullable(),
      time: clockTimeSchema,
    })
    .refine(({ time }) => !isFutureTime(context, time), reportRule('timeInFuture', 'time'));
}

/** Logs any amount or drink, now or earlier today. */
export function IntakeSheet({ kind }: { kind: IntakeKind }) {
  const t = useTranslate();
  const { formatMetric } = useFormatter();
  const context = useAppContext();
  const announceDrink = useAnnounceDrink();
  const [openedTime] = useState(() => toClockTime(getNowMin(context)));
  const form = useValidatedForm(createFormSchema(context, kind), {
    ...QUICK_LOGS[kind],
    time: openedTime,
  });
  const saveDrink = useSubmitSheet(form, (_, { time, ...drink }) =>
    announceDrink(logIntake(context, { ...drink, kind }, time === openedTime ? undefined : time)),
  );
  const { tone } = CATEGORIES[kind];

  function selectDrink(drinkType: DrinkType | null) {
    form.setValues(
      drinkType === null ? { drinkType } : { drinkType, amount: CAFFEINE_MG_BY_DRINK[drinkType] },
    );
  }

  return (
    <Sheet
      title={t(`metrics.${kind}`)}
      titleColor={tone}
      footer={<BusyButton variant={tone} label={t('intake.log')} onPress={saveDrink} />}
    >
      {kind === 'water' ? (
        <ChipField
          label={t('intake.serving')}
          tone={tone}
          choices={WATER_PRESETS_ML.map((value) => ({
            value,
            label: formatMetric('water', value),
          }))}
          value={form.values.amount}
          onChange={(amount) => form.setValues({ amount })}
        />
      ) : (
        <ChipField
          columnCount={3}
          label={t('intake.drink')}
          tone={tone}
          choices={[...DRINK_TYPES, null].map((value) => ({
            value,
            label: t(`intake.drinks.${value ?? 'custom'}`),
          }))}
          value={form.values.drinkType}
          onChange={selectDrink}
        />
      )}
      <Row align="flex-start">
        <NumberField
          fill
          label={t('intake.amount')}
          suffix={t(kind === 'water' ? 'units.ml' : 'units.mg', { value: '' })}
          {...form.bindField('amount')}
        />
        <TimeField fill label={t('intake.time')} {...form.bindField('time')} />
      </Row>
    </Sheet>
  );
}
