import { screen } from '@testing-library/react-native';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';

import { createTestContext, TODAY } from '../support/createTestContext';
import { pressControl, renderApp } from '../support/renderApp';

test('acceptance 5: a coffee at 16:00 with a 14:00 cutoff warns and is saved at 80 mg', async () => {
  const context = await createTestContext({
    time: `${TODAY}T16:00`,
    settings: { caffeineCutoff: '14:00' },
  });
  await renderApp(context);

  await pressControl('+1 coffee');

  expect(screen.getByText('After your 14:00 cutoff')).toBeOnTheScreen();
  expect(readDayRecords(context).intakeLogs).toMatchObject([{ kind: 'caffeine', amount: 80 }]);
});
