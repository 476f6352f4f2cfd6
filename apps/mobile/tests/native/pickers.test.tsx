import { beforeEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillPhone, launch, press, settle } from './support/app';
import { phone } from './support/phone';

/** Answers the platform's picker as its native side does. */
async function pick(label, moment) {
  if (Platform.OS === 'ios') {
    screen
      .getByLabelText(label)
      .props.onChange({ nativeEvent: { timestamp: moment.getTime() } });
  } else {
    const open = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(() => {});
    fireEvent.press(screen.getByLabelText(label));
    open.mock.lastCall[0].onChange({ type: 'set' }, moment);
  }
}
async function choose(label, moment) {
  await act(() => pick(label, moment));
  await settle();
}

beforeEach(async () => {
  await fillPhone();
  await launch('/baby');
  jest.setSystemTime(new Date(2027, 0, 6, 0, 10));
  await press('button', 'Spit-up');
});

const savedAt = () =>
  new Date(
    phone
      .file()
      .sqlite.prepare("select at from baby_event where type = 'spitup'")
      .pluck()
      .get()
  );

test('just after midnight, a late time is last night’s', async () => {
  await choose('Time', new Date(2027, 0, 6, 23, 50));
  await press('button', 'Save');
  expect(savedAt()).toEqual(new Date(2027, 0, 5, 23, 50));
});

test('a wheel that passes through last night comes back to today', async () => {
  await choose('Time', new Date(2027, 0, 6, 23, 10));
  await choose('Time', new Date(2027, 0, 5, 0, 5));
  await press('button', 'Save');
  expect(savedAt()).toEqual(new Date(2027, 0, 6, 0, 5));
});

test('a date that was chosen stays, whatever the time', async () => {
  await choose('Date', new Date(2027, 0, 2, 0, 10));
  await choose('Time', new Date(2027, 0, 2, 23, 50));
  await press('button', 'Save');
  expect(savedAt()).toEqual(new Date(2027, 0, 2, 23, 50));
});

test('a time a little ahead is refused, not moved to yesterday', async () => {
  await choose('Time', new Date(2027, 0, 6, 1, 30));
  await press('button', 'Save');
  expect(screen.getByText('This is in the future.')).toBeOnTheScreen();
});
