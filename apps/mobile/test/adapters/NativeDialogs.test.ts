import { toast } from 'burnt';
import { AccessibilityInfo, Alert, Platform, ToastAndroid } from 'react-native';
import { NativeDialogs } from '../../src/adapters/NativeDialogs';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { LONG: 1, show: jest.fn() },
}));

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

test('shows a message that a toast would truncate in a dialog', () => {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const message = 'No connection to the server. Try again when you have coverage.';

  new NativeDialogs().showToast(message, 'error');

  expect(alertSpy).toHaveBeenLastCalledWith('', message);
});

if (Platform.OS === 'android') {
  test('shows a toast for the long duration', () => {
    new NativeDialogs().showToast('Saved');

    expect(ToastAndroid.show).toHaveBeenCalledWith('Saved', ToastAndroid.LONG);
  });
} else {
  test('marks an error toast as an error', () => {
    new NativeDialogs().showToast('Check the marked fields', 'error');

    expect(toast).toHaveBeenLastCalledWith(expect.objectContaining({ preset: 'error', haptic: 'error' }));
  });

  test('announces a toast to VoiceOver', () => {
    new NativeDialogs().showToast('Saved');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
  });
}
