import { BusyButton } from '@Components/BusyButton';
import { IconButton } from '@Components/Button';
import { ListCard } from '@Components/Card';
import { DemandField } from '@Components/Fields/DemandField';
import { FieldError } from '@Components/Fields/Field';
import { DateField, TimeField } from '@Components/Fields/PickerFields';
import { SwitchRow } from '@Components/Fields/SwitchRow';
import { TitleField } from '@Components/Fields/TitleField';
import { WeekdayField } from '@Components/Fields/WeekdayField';
import { Sheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useTranslate } from '@Contexts/contexts';
import { type Block, BLOCK_TYPE_DEFAULTS, getPlanRange } from '@Domain/Plan/block';
import { blockInputSchema } from '@Domain/Plan/blockInput';
import { type ClockTime, countMinutesBetween, shiftClockTime } from '@Domain/Time/clockTime';
import { getWeekday, type LocalDate } from '@Domain/Time/localDate';
import { useToday } from '@Hooks/useQuery';
import { useValidatedForm } from '@Hooks/useValidatedForm';
import { suggestBlockInput, toBlockInput } from '@UseCases/Plan/blockDefaults';
import { pick } from 'es-toolkit';
import { useState } from 'react';

import { BlockActions } from './BlockActions';
import { BlockTypeField } from './BlockTypeField';
import { FitCard } from './FitCard';
import { useBlockSubmit } from './useBlockSubmit';

interface BlockSheetProps {
  date: LocalDate;
  /** The block to edit. Without it the sheet adds one. */
  block?: Block;
  /** The minute of the gap that was tapped. */
  tappedMin?: number;
}

export function BlockSheet({ date, block, tappedMin }: BlockSheetProps) {
  const t = useTranslate();
  const context = useAppContext();
  const today = useToday();
  const [defaultValues] = useState(() =>
    block ? toBlockInput(context, block) : suggestBlockInput(context, date, tappedMin),
  );
  const form = useValidatedForm(blockInputSchema, defaultValues);
  const { submitBlock, removeBlock, placementError } = useBlockSubmit(form, block);
  const [isRepeatShown, setIsRepeatShown] = useState(defaultValues.weekdays.length > 0);
  const { values } = form;
  const { tone } = CATEGORIES[values.type];
  const canRepeat = !block?.taskId && !block?.habitId;

  function changeStart(startTime: ClockTime) {
    form.setValues({
      startTime,
      endTime: shiftClockTime(startTime, countMinutesBetween(values.startTime, values.endTime)),
    });
  }

  function toggleRepeat(isEnabled: boolean) {
    setIsRepeatShown(isEnabled);
    form.setValues({ weekdays: isEnabled ? [getWeekday(values.date)] : [] });
  }

  return (
    <Sheet
      title={block ? t(`block.typeTitles.${values.type}`) : t('block.new')}
      titleColor={tone}
      hasUnsavedChanges={form.isDirty}
      headerActions={
        block && (
          <IconButton
            icon="trash-outline"
            color="red"
            label={t('block.delete')}
            onPress={removeBlock}
          />
        )
      }
      footer={
        <>
          <FieldError message={placementError} />
          <BusyButton variant={tone} label={t('common.save')} onPress={submitBlock} />
        </>
      }
    >
      <TitleField {...form.bindField('title')} />
      {block && <BlockActions block={block} disabled={form.isDirty} />}
      <BlockTypeField
        value={values.type}
        onChange={(type) => form.setValues({ type, ...(block ? {} : BLOCK_TYPE_DEFAULTS[type]) })}
      />
      <Row align="flex-start">
        <TimeField
          fill
          label={t('block.start')}
          {...form.bindField('startTime')}
          onChange={changeStart}
        />
        <TimeField
          fill
          label={t(values.endTime < values.startTime ? 'block.endNextDay' : 'block.end')}
          {...form.bindField('endTime')}
        />
      </Row>
      <FitCard
        {...pick(values, ['date', 'startTime', 'endTime', 'demand', 'type'])}
        reason={form.isDirty ? null : (block?.placementReason ?? null)}
      />
      <DemandField tone={tone} {...form.bindField('demand')} />
      <ListCard>
        {canRepeat && (
          <SwitchRow
            category={{ icon: 'repeat', tone }}
            title={t('block.repeat')}
            subtitle={t('block.repeatHint')}
            value={isRepeatShown}
            onChange={toggleRepeat}
          />
        )}
        {!isRepeatShown && (
          <SwitchRow
            category={{ icon: 'lock-closed', tone }}
            title={t('block.lock')}
            subtitle={t('block.lockHint')}
            {...form.bindField('locked')}
          />
        )}
      </ListCard>
      {isRepeatShown && (
        <WeekdayField label={t('block.repeatDays')} tone={tone} {...form.bindField('weekdays')} />
      )}
      {!block?.habitId && (
        <DateField
          label={t('block.day')}
          limits={getPlanRange(today)}
          {...form.bindField('date')}
        />
      )}
    </Sheet>
  );
}
