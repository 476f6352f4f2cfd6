import { jest } from '@jest/globals';
import {
  act,
  cleanupAsync,
  fireEvent,
  screen
} from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { openLogbook } from '@/db/logbook';
import { firstRunDone } from '@/sections/layout.store';
import { saveSamples } from '../../support/samples';
import { phone } from './phone';

/** Lets reads finish, and the navigators and the query cache catch up. */
export async function settle() {
  for (let round = 0; round < 4; round++) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

/** Starts, or restarts, the app on its real route tree. */
export async function launch(initialUrl = '/', overrides = {}) {
  await cleanupAsync();
  const app = renderRouter({ appDir: 'src/app', overrides }, { initialUrl });
  await settle();
  return app;
}

/** A phone that is past first run, with a record of every type. */
export async function fillPhone() {
  firstRunDone.set(true);
  await saveSamples(await openLogbook(phone.file()));
  phone.statements = [];
}

export async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export const tabNames = () =>
  screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

export const selectedTab = () =>
  screen.getByRole('tab', { selected: true }).props.accessibilityLabel;
