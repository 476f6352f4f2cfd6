import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { dumpTables } from '../support/samples';
import { fillPhone, launch, press } from './support/app';
import { phone } from './support/phone';

test('a failed save says why and keeps the input, which then saves once', async () => {
  await fillPhone();
  await launch('/baby');
  await press('button', 'Bottle');
  fireEvent.changeText(screen.getByLabelText('Amount'), '95');
  phone.failing = /^insert into ledger/;
  await press('button', 'Save');
  expect(
    screen.getByText(/could not be saved.*disk is full/)
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('95');

  phone.failing = null;
  await press('button', 'Save');
  expect(screen.getAllByText('Bottle · 95 ml')).toHaveLength(1);
});

test('a database that cannot open is reported and left alone, and Try again opens it', async () => {
  await fillPhone();
  const before = dumpTables(phone.file().sqlite);
  phone.failing = /user_version/;
  await launch('/baby');
  expect(
    screen.getByText('Your logbook could not be opened')
  ).toBeOnTheScreen();

  phone.failing = null;
  await press('button', 'Try again');
  expect(screen.getByText('Bottle · 120 ml')).toBeOnTheScreen();
  expect(dumpTables(phone.file().sqlite)).toEqual(before);
});

test('a database from a newer app is refused', async () => {
  await fillPhone();
  phone.file().sqlite.pragma('user_version = 999');
  await launch();
  expect(screen.getByText(/newer version of the app/)).toBeOnTheScreen();
});
