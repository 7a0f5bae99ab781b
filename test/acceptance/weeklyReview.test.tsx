import { writeSampleData } from '../../dev/sampleData/writeSampleData';
import { createTestContext } from '../support/createTestContext';
import { pressControl, renderApp } from '../support/renderApp';

test('acceptance 10: Share on a Weekly Review of seven days opens an image in the share sheet', async () => {
  const context = await createTestContext({ time: '2027-01-17T20:00' });
  await writeSampleData(context, { dayCount: 6, habitCount: 3, cardCount: 0 });
  await renderApp(context);
  await pressControl('More', 'tab');
  await pressControl('Weekly Review');

  await pressControl('Share');

  expect(context.fileExchange.state.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
});
