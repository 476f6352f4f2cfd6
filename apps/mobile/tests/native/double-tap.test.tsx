import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from '@/components/ui/tappable';

let start = 0;

test.each([
  ['is dropped on another button in the same place', 'Start', 150, 700, 0],
  ['counts on the same button', 'Save', 150, 700, 1],
  ['counts after a pause', 'Start', 400, 700, 1],
  ['counts elsewhere', 'Start', 150, 600, 1]
])('a quick second tap %s', async (_, second, delay, pageY, count) => {
  start += 10_000;
  const onPress = jest.fn();
  await render(
    <>
      <Tappable aria-label="Save" onPress={onPress} />
      <Tappable aria-label="Start" onPress={onPress} />
    </>
  );
  const tap = (name, nativeEvent) =>
    fireEvent.press(screen.getByLabelText(name), { nativeEvent });
  await tap('Save', { pageX: 160, pageY: 700, timestamp: start });
  onPress.mockClear();
  await tap(second, { pageX: 163, pageY, timestamp: start + delay });
  expect(onPress).toHaveBeenCalledTimes(count);
});
