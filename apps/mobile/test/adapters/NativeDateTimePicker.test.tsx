import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { NativeDateTimePicker } from '../../src/adapters/NativeDateTimePicker';
import { activateLanguage } from '../../src/i18n/activateLanguage';
import { DependenciesContext } from '../../src/ports/Dependencies';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(mode, value) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  activateLanguage('en');
  render(
    <I18nProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <DependenciesContext value={{ errorReporter: { reportError: jest.fn() } }}>
          <NativeDateTimePicker {...handlers} mode={mode} value={value} title="Start" />
        </DependenciesContext>
      </SafeAreaInsetsContext>
    </I18nProvider>,
  );
  return handlers;
}

/** Lets the system's picker report `selectedDate`, and returns the confirmed value. */
function confirmSelection(mode, value, selectedDate) {
  const { onConfirm } = renderPicker(mode, value);
  const [{ onValueChange }] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : SystemPicker).mock.lastCall;
  act(() => onValueChange({}, selectedDate));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  return onConfirm.mock.lastCall[0];
}

test("confirms the device's calendar day, whatever the UTC day", () => {
  expect(confirmSelection('date', '2026-05-12', new Date(2026, 4, 13, 23, 30))).toBe('2026-05-13');
});

if (Platform.OS === 'android') {
  test('cancels when the dialog fails to open', () => {
    const { onCancel } = renderPicker('date', '2026-05-12');

    DateTimePickerAndroid.open.mock.lastCall[0].onError(new Error('not attached to an Activity'));

    expect(onCancel).toHaveBeenCalled();
  });
}

test('confirms a time in 24-hour form', () => {
  expect(confirmSelection('time', '07:00', new Date(2001, 0, 15, 16, 5))).toBe('16:05');
});
