import { beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { REGISTRY } from '@/providers/registry';
import { setSwitch } from '@/sections/switching';
import { fillPhone, launch, press, settle } from './support/app';

let pending;

beforeEach(async () => {
  pending = null;
  Notifications.requestPermissionsAsync.mockClear();
  Notifications.scheduleNotificationAsync.mockImplementation(
    request => (pending = request)
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(
    () => (pending = null)
  );
  await fillPhone();
  await launch('/workouts');
  await press('button', 'Start Legs');
});

const tick = () => press('checkbox', /set 1$/);
const secondsAhead = () =>
  Math.ceil((pending.trigger.date - Date.now()) / 1000);

test('the first tick asks for the permission, and the notification follows the rest', async () => {
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  // No blur comes before this tick, as with the keyboard open.
  fireEvent.changeText(screen.getByLabelText(/^Reps: .* set 1$/), '1');
  fireEvent.changeText(screen.getByLabelText(/^Weight: .* set 1$/), '72,5');
  await tick();
  expect(screen.getAllByText('72.5 kg')).not.toEqual([]);
  expect(secondsAhead()).toBe(90);
  await press('button', '+15 s');
  await press('switch', 'Rest sound');
  expect(secondsAhead()).toBe(105);
  expect(pending.content.sound).toBe(false);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['Skip', () => press('button', 'Skip')],
  ['Finish', () => press('button', 'Finish')],
  [
    'Discard',
    () =>
      press('button', 'Discard workout').then(() => press('button', 'Discard'))
  ],
  [
    'hiding Workouts',
    () => act(async () => void setSwitch(REGISTRY, 'workouts', false))
  ]
])('%s takes the notification back', async (_, end) => {
  await tick();
  expect(pending).not.toBeNull();
  await end();
  await settle();
  expect(pending).toBeNull();
});

test('a refused permission does not stop the rest', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({
    granted: false
  });
  await tick();
  expect(screen.getByText('1:30')).toBeVisible();
  expect(pending).toBeNull();
});
