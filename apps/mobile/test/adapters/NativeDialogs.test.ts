import { Alert } from 'react-native';
import { NativeDialogs } from '../../src/adapters/NativeDialogs';

jest.mock('burnt', () => ({ toast: jest.fn() }));

function openConfirmation() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const answer = new NativeDialogs().requestConfirmation({
    title: 'Remove?',
    confirmLabel: 'Remove',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ['Remove', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (label, expectedAnswer) => {
  const { answer, buttons } = openConfirmation();

  buttons.find((button) => button.text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test('resolves to false when Android dismisses the dialog', async () => {
  const { answer, options } = openConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});
