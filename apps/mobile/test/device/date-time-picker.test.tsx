import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeDeviceServices } from '../../dev/fake-device-services';
import { DeviceServicesContext } from '../../src/device/device-services';
import { AndroidDateTimePicker } from '../../src/device/native/android-date-time-picker';
import { IosDateTimePicker } from '../../src/device/native/ios-date-time-picker';
import { Sheet } from '../../src/ui/sheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const deviceServices = createFakeDeviceServices('');
const onPick = jest.fn();
const onDismiss = jest.fn();
const TIME_PROPS = { mode: 'time', title: 'Start', value: '09:30', onPick, onDismiss };
const DATE_PROPS = { mode: 'date', title: 'Day', value: '2027-03-09', onPick, onDismiss };

function Providers({ children }) {
  return (
    <DeviceServicesContext value={deviceServices}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>{children}</SafeAreaInsetsContext>
    </DeviceServicesContext>
  );
}

function renderPicker(element) {
  render(element, { wrapper: Providers });
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test("opens on the value as a local time, with the device's clock", () => {
    renderPicker(<AndroidDateTimePicker {...TIME_PROPS} />);

    const { value, is24Hour } = getDialogOptions();
    expect([value.getHours(), value.getMinutes(), is24Hour]).toEqual([9, 30, true]);
  });

  test.each([
    [TIME_PROPS, '23:45'],
    [DATE_PROPS, '2027-03-28'],
  ])('returns the local fields of the picked value (%#)', (props, expected) => {
    renderPicker(<AndroidDateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, new Date(2027, 2, 28, 23, 45));

    expect(onPick.mock.calls).toEqual([[expected]]);
  });

  test('a new callback does not reset the open dialog', () => {
    renderPicker(<AndroidDateTimePicker {...TIME_PROPS} />);

    screen.rerender(<AndroidDateTimePicker {...TIME_PROPS} onPick={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('a new title opens a new dialog', () => {
    renderPicker(<AndroidDateTimePicker {...TIME_PROPS} />);

    screen.rerender(<AndroidDateTimePicker {...TIME_PROPS} title="End" value="17:00" />);

    expect(getDialogOptions().value.getHours()).toBe(17);
  });

  test('a dismissed dialog calls onDismiss', () => {
    renderPicker(<AndroidDateTimePicker {...TIME_PROPS} />);

    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    renderPicker(<AndroidDateTimePicker {...TIME_PROPS} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('IosDateTimePicker', () => {
  function pressDone() {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  test('inside another sheet, Done returns the last value of the wheel', () => {
    renderPicker(
      <Sheet title="Monday" onClose={jest.fn()}>
        <IosDateTimePicker {...TIME_PROPS} />
      </Sheet>,
    );
    for (const hour of [10, 11])
      fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, new Date(2019, 0, 15, hour, 5));

    pressDone();

    expect(onPick.mock.calls).toEqual([['11:05']]);
  });

  test.each([
    [{}, '2027-03-09'],
    [{ minimumDate: '2027-04-01' }, '2027-04-01'],
    [{ maximumDate: '2027-02-01' }, '2027-02-01'],
  ])('with the limits %j, an untouched picker returns %s', (limits, expected) => {
    renderPicker(<IosDateTimePicker {...DATE_PROPS} {...limits} />);

    pressDone();

    expect(onPick.mock.calls).toEqual([[expected]]);
  });

  test('the end of the day, 24:00, shows as midnight', () => {
    renderPicker(<IosDateTimePicker {...TIME_PROPS} value="24:00" />);

    pressDone();

    expect(onPick.mock.calls).toEqual([['00:00']]);
  });
});
