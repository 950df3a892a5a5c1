import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is on screen and enabled, then presses it. `name` is its label, or text inside it. */
export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(fieldLabel: string, optionName: string) {
  await pressButton(fieldLabel);
  // The field itself matches too, when it already shows this option.
  fireEvent.press((await screen.findAllByRole('button', { name: optionName })).at(-1));
}

export async function pickDateTime(fieldLabel: string, value: string) {
  await pressButton(fieldLabel);
  fireEvent.changeText(await screen.findByTestId('date-time-picker'), value);
}

export async function submitSignIn(user: { email: string; password: string }) {
  await enterText('E-mail', user.email);
  await enterText('Password', user.password);
  await pressButton('Sign in');
}
