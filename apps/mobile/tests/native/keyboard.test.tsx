import { afterEach, expect, jest, test } from '@jest/globals';
import {
  act,
  fireEvent,
  renderHook,
  screen
} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  TextInput
} from 'react-native';
import { useFieldInView } from '@/components/ui/use-keyboard.hook';
import { fillPhone, launch } from './support/app';

async function moveKeyboard(verb, screenY) {
  const tenses = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  for (const tense of tenses) {
    await act(async () =>
      DeviceEventEmitter.emit(`keyboard${tense}${verb}`, {
        endCoordinates: { screenY }
      })
    );
  }
}

afterEach(() => moveKeyboard('Hide', 800));

test('a screen makes room for the keyboard, and takes all of it back', async () => {
  await fillPhone();
  await launch('/settings/account');
  const frame = () =>
    screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .at(-1)
      .find(node => node.type === 'View');
  fireEvent(frame(), 'layout', {
    persist() {},
    nativeEvent: { layout: { y: 40, height: 760 } }
  });
  await moveKeyboard('Show', 500);
  expect(frame()).toHaveStyle({ paddingBottom: 300 });
  // Android gives the window's height without the status bar.
  await moveKeyboard('Hide', 760);
  expect(frame()).toHaveStyle({ paddingBottom: 0 });
});

test.each([
  ['under the keyboard is scrolled above it', 600, [[{ y: 588 }]]],
  ['in view stays where it is', 200, []]
])('a focused field that is %s', async (_, top, scrolls) => {
  const box = (y, height) => report => report(0, y, 390, height);
  const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  focus.mockReturnValue({
    measureInWindow: box(top, 48),
    measureLayout: (_frame, report) => box(900, 48)(report)
  });
  const scrollTo = jest.fn();
  renderHook(useFieldInView).result.current.ref.current = {
    scrollTo,
    getNativeScrollRef: () => ({ measureInWindow: box(100, 400) })
  };
  await moveKeyboard('Show', 500);
  focus.mockRestore();
  expect(scrollTo.mock.calls).toEqual(scrolls);
});
