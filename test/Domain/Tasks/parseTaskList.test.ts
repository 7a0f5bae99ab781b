import { parseTaskList } from '@Domain/Tasks/parseTaskList';

test.each([
  ['- Call\r\n* [x] Write\n\n3) Read\n• Pay', ['Call', 'Write', 'Read', 'Pay']],
  ['1. Mai planen', ['1. Mai planen']],
  ['3.5 km run\n-5 kg', ['3.5 km run', '-5 kg']],
  [' \n ', []],
])('%j gives the titles %j', (text, expected) => {
  expect(parseTaskList(text)).toEqual(expected);
});
