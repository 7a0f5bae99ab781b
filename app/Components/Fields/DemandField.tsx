import type { ToneName } from '@Constants/theme';
import { useTranslate } from '@Contexts/contexts';
import { type Demand, DEMANDS } from '@Domain/Plan/demand';
import type { FieldProps } from '@Hooks/useValidatedForm';

import { SegmentedField } from './ChoiceFields';

export function DemandField(props: FieldProps<Demand> & { tone: ToneName }) {
  const t = useTranslate();
  return (
    <SegmentedField
      {...props}
      label={t('block.demand')}
      choices={DEMANDS.map((value) => ({ value, label: t(`block.demands.${value}`) }))}
    />
  );
}
