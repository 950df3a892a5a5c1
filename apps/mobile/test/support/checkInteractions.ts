import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { enterText, pressButton } from './interactions';

export const HOSE_ITEM_LABEL = 'Hydraulic hoses and leaks';

export async function answerItem(itemLabel: string, answer: 'OK' | 'Not OK' | 'N/A') {
  const radioGroup = await screen.findByLabelText(itemLabel);
  fireEvent.press(within(radioGroup).getByRole('radio', { name: answer }));
}

export async function answerAllItemsOk() {
  for (const radio of await screen.findAllByRole('radio', { name: 'OK' })) fireEvent.press(radio);
  await waitFor(() => expect(screen.queryAllByRole('radio', { name: 'OK', checked: false })).toHaveLength(0));
}

/** Answers the open check form, with "Not OK" and a note on the hoses. */
export async function fillInFailedCheck() {
  await answerAllItemsOk();
  await answerItem(HOSE_ITEM_LABEL, 'Not OK');
  await enterText(`Note on ${HOSE_ITEM_LABEL}`, 'Drip at the boom');
}

/** Fills in the required fields of the open deviation form. */
export async function fillInDeviation(text: string) {
  await pressButton('Safety', 'radio');
  await enterText('What happened?', text);
}
