import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { MINUTE_MS } from '@/domain/time';
import { createFakes } from '../../dev/createFakes';
import { createEarlyLabour } from '../../dev/scenarios/labourScenarios';
import { NOW } from '../constants';
import { renderApp, settle, suspendApp } from '../renderApp';
import { press } from '../userActions';

afterEach(() => jest.restoreAllMocks());

test("a time picked in the system's picker fills the field", async () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await renderApp({ url: '/waters' });
  await press('When: time, 03:00');
  const picker =
    Platform.OS === 'android'
      ? openDialog.mock.lastCall![0]
      : screen.UNSAFE_getByType(SystemPicker).props;
  expect(picker).toMatchObject({ mode: 'time', value: new Date(NOW) });
  await act(async () => picker.onValueChange({}, new Date(NOW - 45 * MINUTE_MS)));
  expect(screen.getByRole('button', { name: 'When: time, 02:15' })).toBeOnTheScreen();
});

test('the system back action closes a sheet and stays on the screen', async () => {
  await renderApp({ url: '/settings' });
  await press('Language, English');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await settle();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen).toHavePathname('/settings');
});

test('the mini timer bar gives its space to the keyboard', async () => {
  await renderApp({ data: createEarlyLabour(NOW), url: '/settings/profile' });
  expect(screen.getByTestId('mini-timer')).toBeOnTheScreen();
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.queryByTestId('mini-timer')).toBeNull();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
});

test('clock times follow a change of the 12 or 24 hour setting on return from the background', async () => {
  const fakes = createFakes();
  await renderApp({ fakes, url: '/waters' });
  fakes.device.settings.uses24HourClock = false;
  await suspendApp(fakes, MINUTE_MS);
  expect(screen.getByText('3:00 am')).toBeOnTheScreen();
});
