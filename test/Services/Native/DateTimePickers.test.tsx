import { SheetFrame } from '@Components/SheetFrame';
import { AppContextProvider, OpenSheetProvider } from '@Contexts/contexts';
import { PreferencesProvider } from '@Contexts/PreferencesProvider';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from '@Services/DateTimePicker';
import { AndroidDateTimePicker, IosDateTimePicker } from '@Services/Native/DateTimePickers';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { noop } from 'es-toolkit';
import type { PropsWithChildren } from 'react';

import { createTestContext, type TestContext } from '../../support/createTestContext';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null) satisfies typeof NativePicker,
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(),
  } satisfies typeof DateTimePickerAndroid,
}));

const INITIAL_VALUE = new Date(2027, 0, 12, 9, 0);
const CHANGED_VALUE = new Date(2027, 0, 14, 10, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: CHANGED_VALUE.getTime(), utcOffset: 0 } };
const LIMITS = { minimumDate: new Date(2027, 0, 5), maximumDate: new Date(2027, 0, 19) };

const closeSheet = jest.fn();
const onConfirm = jest.fn();
const props: DateTimePickerProps = { mode: 'date', title: 'Day', value: INITIAL_VALUE, onConfirm };
let context: TestContext;

function Providers({ children }: PropsWithChildren) {
  return (
    <AppContextProvider value={context}>
      <PreferencesProvider>
        <OpenSheetProvider value={noop}>
          <SheetFrame
            id={0}
            element={<>{children}</>}
            hasBackdrop={false}
            isClosing={false}
            isTopmost
            onClose={closeSheet}
          />
        </OpenSheetProvider>
      </PreferencesProvider>
    </AppContextProvider>
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  context = await createTestContext();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('IosDateTimePicker', () => {
  const getNativeProps = () => jest.mocked(NativePicker).mock.lastCall?.[0];
  const changeValue = () =>
    act(() => getNativeProps()?.onValueChange?.(CHANGE_EVENT, CHANGED_VALUE));
  const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

  async function renderPicker(overrides?: Partial<DateTimePickerProps>) {
    render(<IosDateTimePicker {...props} {...overrides} />, { wrapper: Providers });
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  it('shows a calendar within the limits', async () => {
    await renderPicker(LIMITS);
    expect(getNativeProps()).toMatchObject({ display: 'inline', value: INITIAL_VALUE, ...LIMITS });
  });

  it("shows the calendar in the app's language", async () => {
    updateSettings(context, { locale: 'uk' });
    await renderPicker();
    expect(getNativeProps()).toMatchObject({ locale: 'uk' });
  });

  it("keeps the device's locale for the time wheel", async () => {
    await renderPicker({ mode: 'time' });
    expect(getNativeProps()).toMatchObject({ mode: 'time', display: 'spinner', locale: undefined });
  });

  it("follows the app's theme", async () => {
    updateSettings(context, { theme: 'dark' });
    await renderPicker();
    expect(getNativeProps()).toMatchObject({ themeVariant: 'dark' });
  });

  it('confirms the changed value on Done', async () => {
    await renderPicker();
    changeValue();
    pressButton('Done');
    expect(onConfirm.mock.calls).toEqual([[CHANGED_VALUE]]);
    expect(closeSheet).toHaveBeenCalledTimes(1);
  });

  it('confirms the initial value when nothing was changed', async () => {
    await renderPicker();
    pressButton('Done');
    expect(onConfirm.mock.calls).toEqual([[INITIAL_VALUE]]);
  });

  it('discards the changed value on Close', async () => {
    await renderPicker();
    changeValue();
    pressButton('Close');
    expect(onConfirm).not.toHaveBeenCalled();
    expect(closeSheet).toHaveBeenCalledTimes(1);
  });
});

describe('AndroidDateTimePicker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

  function renderPicker(overrides?: Partial<DateTimePickerProps>) {
    render(<AndroidDateTimePicker {...props} {...overrides} />, { wrapper: Providers });
    act(() => jest.advanceTimersByTime(0));
  }

  it('opens a date dialog within the limits', () => {
    renderPicker(LIMITS);
    expect(getDialogOptions()).toMatchObject({ mode: 'date', value: INITIAL_VALUE, ...LIMITS });
  });

  it.each([true, false])('passes uses24HourClock = %s to the time dialog', (uses24HourClock) => {
    context.device.state.preferences.uses24HourClock = uses24HourClock;
    renderPicker({ mode: 'time' });
    expect(getDialogOptions()).toMatchObject({ mode: 'time', is24Hour: uses24HourClock });
  });

  it('does not reopen the dialog when its props change', () => {
    renderPicker();
    screen.rerender(<AndroidDateTimePicker {...props} value={CHANGED_VALUE} />);
    act(() => jest.advanceTimersByTime(0));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the selected value', () => {
    renderPicker();
    getDialogOptions().onValueChange?.(CHANGE_EVENT, CHANGED_VALUE);
    expect(onConfirm.mock.calls).toEqual([[CHANGED_VALUE]]);
    expect(closeSheet).toHaveBeenCalledTimes(1);
  });

  it('closes without a value when the dialog is dismissed', () => {
    renderPicker();
    getDialogOptions().onDismiss?.();
    expect(onConfirm).not.toHaveBeenCalled();
    expect(closeSheet).toHaveBeenCalledTimes(1);
  });

  it('closes when the dialog fails to open', () => {
    renderPicker();
    getDialogOptions().onError?.(new Error('No activity is attached'));
    expect(closeSheet).toHaveBeenCalledTimes(1);
  });
});
