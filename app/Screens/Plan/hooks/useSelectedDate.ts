import type { LocalDate } from '@Domain/Time/localDate';
import type { TabParams } from '@Routes/routeParams';
import { useCallback, useState } from 'react';

/** A tap on the date strip holds until navigation passes new `params` or the day rolls over. */
export function useSelectedDate(today: LocalDate, params: TabParams['Plan']) {
  const [selection, setSelection] = useState({ today, params, date: params?.date ?? today });
  const selectDate = useCallback(
    (date: LocalDate) => setSelection((current) => ({ ...current, date })),
    [],
  );
  if (selection.params !== params) setSelection({ today, params, date: params?.date ?? today });
  else if (selection.today !== today) setSelection({ today, params, date: today });
  return [selection.date, selectDate] as const;
}
