import { beforeEach, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fillPhone, launch, press, settle } from './support/app';

beforeEach(fillPhone);

test('the arrow leads to More, also when a link opened Weight', async () => {
  const app = await launch('/weight');
  await press('button', 'Back');
  expect(app.getPathname()).toBe('/more');
});

if (Platform.OS === 'android') {
  test('the back button closes the sheet, and then leads to More', async () => {
    // The latest listener that is still there gets the press.
    const listeners = new Set();
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
    async function pressBack() {
      act(() => void [...listeners].reverse().some(listener => listener()));
      await settle();
    }
    const app = await launch('/more');
    await press('button', 'Weight');
    await press('button', 'Add weight');
    await pressBack();
    expect(app.getPathname()).toBe('/weight');
    await pressBack();
    expect(app.getPathname()).toBe('/more');
  });
}
