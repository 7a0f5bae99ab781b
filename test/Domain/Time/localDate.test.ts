import { getWeekday, getWeekRange, listDates } from '@Domain/Time/localDate';

test('weekday 0 is Sunday', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test.each([
  [0, '2027-01-10', '2027-01-16'],
  [1, '2027-01-04', '2027-01-10'],
])(
  'with first weekday %i, the week of 10 January is %s to %s',
  (firstWeekday, firstDate, lastDate) => {
    expect(getWeekRange('2027-01-10', firstWeekday)).toEqual({ firstDate, lastDate });
  },
);

test('a date range includes both ends and a leap day', () => {
  expect(listDates({ firstDate: '2028-02-28', lastDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});
