import { DAY_MS } from '@Domain/Time/units';
import { screen, within } from '@testing-library/react-native';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';

import { createTestContext } from '../support/createTestContext';
import { addBlock, CHECK_IN_INPUT } from '../support/dataRecords';
import { pressControl, renderApp } from '../support/renderApp';

test('the view that is shared as an image carries the disclaimer', async () => {
  const context = await createTestContext();
  saveCheckIn(context, CHECK_IN_INPUT);
  const captureView = jest.spyOn(context.fileExchange, 'captureView');
  await renderApp(context, 'WeeklyReview');

  await pressControl('Share');

  const [viewRef] = captureView.mock.calls[0];
  const capturedView = screen.root.find(({ instance }) => instance === viewRef.current);
  expect(within(capturedView).getByText(/not a medical diagnosis/)).toBeOnTheScreen();
});

test('an empty week leads back to an earlier week with records', async () => {
  const context = await createTestContext();
  addBlock(context, 'Call');
  context.clock.advanceMs(7 * DAY_MS);
  await renderApp(context, 'WeeklyReview');
  expect(screen.getByText('Nothing recorded this week')).toBeOnTheScreen();

  await pressControl('Previous week');

  expect(screen.getByText('Best day: Tuesday')).toBeOnTheScreen();
});
