import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setI18n } from 'react-i18next';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { NativeTimePicker } from '@/native/timePicker/NativeTimePicker';

import { createTestFormatters } from '../support/createTestFormatters';

/** Android's TimePickerModule, which reads and returns the time in the zone of `timeZoneName`. */
const mockDialog = {
  openCount: 0,
  options: null,
  resolve: null,
  open(options) {
    this.openCount += 1;
    this.options = options;
    return new Promise(resolve => (this.resolve = resolve));
  },
  async dismiss() {
    this.options = null;
  },
  getDisplayedTime() {
    const { value, timeZoneName: timeZone = 'Asia/Tokyo' } = this.options;
    return new Date(value).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  },
  confirmAfter(minuteCount) {
    this.resolve({ action: 'timeSetAction', timestamp: this.options.value + minuteCount * 60_000 });
  },
};

// Jest resolves the library's iOS files, so its Android files are named here.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  __esModule: true,
  get default() {
    const directory = '@react-native-community/datetimepicker/src';
    return require('react-native').Platform.OS === 'android'
      ? { time: jest.requireActual(`${directory}/timepicker.android`).default }
      : jest.requireActual(`${directory}/specs/DateTimePickerNativeComponent`).default;
  },
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => mockDialog,
);

async function openPicker(platform: 'android' | 'ios') {
  createTestFormatters();
  setI18n(i18n);
  Platform.OS = platform;
  mockDialog.openCount = 0;
  const props = {
    title: 'From',
    timeOfDay: '22:00',
    uses24HourClock: true,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  await render(<NativeTimePicker {...props} />);
  return props;
}

describe('on Android', () => {
  it('opens at the given time, whatever the time zone', async () => {
    await openPicker('android');

    expect(mockDialog.getDisplayedTime()).toBe('22:00');
  });

  it('returns the chosen time', async () => {
    const { onConfirm } = await openPicker('android');

    await act(async () => mockDialog.confirmAfter(45));

    expect(onConfirm).toHaveBeenCalledWith('22:45');
  });

  it('cancels when the dialog is dismissed', async () => {
    const { onCancel } = await openPicker('android');

    await act(async () => mockDialog.resolve({ action: 'dismissedAction' }));

    expect(onCancel).toHaveBeenCalled();
  });

  it('does not reset the dialog when the editor renders again', async () => {
    const props = await openPicker('android');

    await screen.rerender(<NativeTimePicker {...props} onConfirm={jest.fn()} />);

    expect(mockDialog.openCount).toBe(1);
  });
});

it('on iOS returns the time of the wheels only when it is confirmed', async () => {
  const { onConfirm } = await openPicker('ios');
  const wheels = screen.getByTestId('time-wheels');

  await fireEvent(wheels, 'change', {
    nativeEvent: { timestamp: wheels.props.date + 45 * 60_000 },
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Set time' }));

  expect(onConfirm.mock.calls).toEqual([['22:45']]);
});
