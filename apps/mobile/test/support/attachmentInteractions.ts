import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { AttachmentSourceSheet } from '../../src/features/attachments/AttachmentSourceSheet';
import { pressButton } from './interactions';
import type { Phone } from './phones';

// Each function starts at the open source sheet, so press "Add photo" or the screen's own button first.

export async function chooseSource(name: 'Take photo' | 'Choose from gallery' | 'Choose from files') {
  await pressButton(name);
  await waitFor(() => expect(screen.queryByText('Choose from files')).toBeNull());
  if (Platform.OS !== 'ios') return;
  // Jest's Modal never reports the end of its dismissal, which iOS waits for.
  for (const sheet of screen.UNSAFE_getAllByType(AttachmentSourceSheet)) {
    act(() => sheet.findByType(Modal).props.onDismiss());
  }
}

/** The photo's bytes are the last item of `phone.camera.photos`. */
export async function takePhoto() {
  await chooseSource('Take photo');
  await pressButton('Take picture');
  await pressButton('Use photo');
}

export async function chooseFile(phone: Phone, fileName: string, content?: Buffer | string) {
  phone.filePicker.selectFile(fileName, content);
  await chooseSource('Choose from files');
}
