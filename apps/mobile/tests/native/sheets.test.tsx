import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { notify } from '@/components/ui/snackbar.store';
import { fillPhone, launch, press, settle } from './support/app';

const spies = [];
const spyOn = (object, name) => spies[spies.push(jest.spyOn(object, name)) - 1];

beforeEach(fillPhone);
afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));

test('a sheet puts the keyboard away, hides the screen from screen readers, and closes on Back', async () => {
  await launch('/baby');
  const dismiss = spyOn(Keyboard, 'dismiss');
  const listen = spyOn(BackHandler, 'addEventListener');
  await press('button', 'Bottle');
  expect(dismiss).toHaveBeenCalled();
  expect(screen.queryAllByRole('tab')).toEqual([]);

  const [, goBack] = listen.mock.lastCall;
  act(() => void expect(goBack()).toBe(true));
  await settle();
  expect(screen.queryByLabelText('Amount')).toBeNull();
  expect(screen.getAllByRole('tab')).not.toEqual([]);
});

test('a notice shows over an open sheet, once', async () => {
  await launch('/baby');
  await press('button', 'Bottle');
  act(() => notify('A notice'));
  expect(screen.getByText('A notice')).toBeOnTheScreen();
  expect(
    screen.getAllByText('A notice', { includeHiddenElements: true })
  ).toHaveLength(1);
});

test('a button that shrinks under the thumb is not remounted, which would lose the press', async () => {
  await launch('/baby');
  const button = screen.getByRole('button', { name: 'Bottle' });
  fireEvent(button, 'pressIn');
  expect(button).toBeOnTheScreen();
  expect(button).toHaveStyle({ opacity: expect.closeTo(0.7) });
});

test('a pinned footer is part of the sheet', async () => {
  await launch('/mood/journal');
  await press('button', 'Filter');
  await press('button', 'Done');
  expect(screen.queryByLabelText('Lowest mood')).toBeNull();
});
