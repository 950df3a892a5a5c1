import { act, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useHasSideFooter } from '../../src/ui/sideFooter';
import { enterText } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/phones';

function resizeWindow(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}

test.each([
  ['a phone in landscape', true, 844, 390],
  ['a phone in portrait', false, 390, 844],
  ['half of a split phone screen', false, 390, 420],
  ['a tablet in landscape', false, 1180, 820],
])('%s has a side footer: %s', (_description, expectedResult, width, height) => {
  resizeWindow(width, height);

  expect(renderHook(useHasSideFooter).result.current).toBe(expectedResult);
});

test('keeps a field mounted when the phone is rotated', async () => {
  resizeWindow(390, 844);
  launchApp(createPhone());
  await enterText('E-mail', 'erik@');
  const field = screen.getByDisplayValue('erik@');

  resizeWindow(844, 390);

  expect(field).toBeOnTheScreen();
});
