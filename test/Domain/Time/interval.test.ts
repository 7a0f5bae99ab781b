import {
  containsPoint,
  hasOverlap,
  mergeIntervals,
  subtractIntervals,
} from '@Domain/Time/interval';

const createInterval = (start: number, end: number) => ({ start, end });

test('an interval that ends where another starts does not overlap it', () => {
  expect(hasOverlap(createInterval(540, 600), createInterval(600, 660))).toBe(false);
  expect(hasOverlap(createInterval(540, 601), createInterval(600, 660))).toBe(true);
});

test('an interval contains its start and not its end', () => {
  expect(containsPoint(createInterval(540, 600), 540)).toBe(true);
  expect(containsPoint(createInterval(540, 600), 600)).toBe(false);
});

test('merging sorts the intervals and absorbs nested ones', () => {
  const intervals = [createInterval(20, 30), createInterval(0, 10), createInterval(2, 4)];

  expect(mergeIntervals(intervals)).toEqual([createInterval(0, 10), createInterval(20, 30)]);
});

test('subtracting returns the uncovered parts', () => {
  const excluded = [createInterval(0, 12), createInterval(15, 16), createInterval(40, 50)];

  expect(subtractIntervals(createInterval(10, 20), excluded)).toEqual([
    createInterval(12, 15),
    createInterval(16, 20),
  ]);
});
