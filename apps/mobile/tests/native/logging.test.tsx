import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { fillPhone, launch, press } from './support/app';

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(fillPhone);

test('a workout is started, ticked and finished into the history', async () => {
  await launch('/workouts');
  await press('button', 'Start Legs');
  await press('checkbox', /set 1$/);
  await press('button', 'Finish');
  await launch('/workouts/history');
  expect(screen.getByText(/300 kg/)).toBeOnTheScreen();
});

test('an interval timer runs to its end, with cues that mix with music', async () => {
  await launch('/routines/timers');
  await press('button', 'Play Sprints');
  await act(() => jest.advanceTimersByTimeAsync(40_000));
  expect(screen.getByText('Round 2/3')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(45_000));
  expect(screen.getByText('Finished')).toBeOnTheScreen();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' })
  );
});

test('a food is entered by hand and counts towards the day', async () => {
  await launch('/nutrition');
  await press('button', 'Add food');
  await press('button', 'Enter manually');
  type('Name', 'Soup');
  type('Calories per 100 g', '200');
  type('Amount', '150');
  await press('button', 'Save');
  expect(screen.getByText('Soup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day total')).toHaveTextContent(/300/);
});

test('a mood is saved, and opens again for editing', async () => {
  await launch('/mood');
  await press('button', 'Add mood');
  await press('radio', '5 · Great');
  await press('button', 'Save');
  await press('button', 'Edit today’s mood');
  expect(screen.getByRole('radio', { name: '5 · Great' })).toBeChecked();
});

test('a bottle is logged from its quick button', async () => {
  await launch('/baby');
  await press('button', 'Bottle');
  type('Amount', '95');
  await press('button', 'Save');
  expect(screen.getByText('Bottle · 95 ml')).toBeOnTheScreen();
});

test('a weight is typed with a comma', async () => {
  await launch('/weight');
  await press('button', 'Add weight');
  type('Weight', '88,5');
  await press('button', 'Save');
  expect(screen.getAllByText('88.5 kg')).not.toEqual([]);
});
