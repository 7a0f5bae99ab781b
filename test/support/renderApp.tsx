import type { StackParams } from '@Routes/routeParams';
import { navigationRef } from '@Routes/Routes';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App';
import type { TestContext } from './createTestContext';

type Role = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Runs pending promises and `durationMs` of timers. The app's clock does not move. */
export async function advanceTimers(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `context` under Jest's fake timers, and opens `screenName`. */
export async function renderApp(context: TestContext, screenName?: keyof StackParams) {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider>
      <App services={context.services} />
    </SafeAreaProvider>,
  );
  await advanceTimers();
  if (screenName) act(() => navigationRef.navigate(screenName as never));
  await advanceTimers();
}

/** Finds a control whose label is `name`, or starts with `name` and a separator. */
export function getControl(name: string, role: Role = 'button') {
  return screen.getAllByRole(role, { name: new RegExp(`^${escapeRegExp(name)}($|[,\\s])`) })[0];
}

export async function pressControl(name: string, role: Role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTimers();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(0);
}

/** `value` is `HH:mm` or `YYYY-MM-DD`. */
export async function pickValue(label: string, value: string) {
  await pressControl(label);
  await fillField(value.includes(':') ? 'HH:mm' : 'yyyy-MM-dd', value);
  await pressControl('OK');
}

/** Runs `change` on the fakes or the database, and lets the rendered app react. */
export async function applyChange(change: () => unknown) {
  await act(async () => {
    await change();
  });
  await advanceTimers();
}
