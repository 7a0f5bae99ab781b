import { screen } from '@testing-library/react-native';
import { readEntitlement } from '@UseCases/Premium/entitlementCache';

import { createTestContext, restartTestContext } from '../support/createTestContext';
import { pressControl, renderApp } from '../support/renderApp';

test('acceptance 12: a lifetime purchase is restored after a reinstall', async () => {
  const firstInstall = await createTestContext();
  await renderApp(firstInstall, 'Paywall');
  await pressControl('Lifetime', 'radio');
  await pressControl('Buy lifetime');
  screen.unmount();
  firstInstall.billing.wipeLocalState();
  const emptyInstall = await createTestContext();
  emptyInstall.services.billing = firstInstall.billing;
  const secondInstall = await restartTestContext(emptyInstall);
  await renderApp(secondInstall, 'Paywall');

  await pressControl('Restore purchases');

  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  expect(readEntitlement(secondInstall)).toMatchObject({ premium: true, kind: 'lifetime' });
});
