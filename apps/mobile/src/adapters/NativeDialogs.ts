import { toast } from 'burnt';
import { Alert } from 'react-native';
import type { Confirmation, Dialogs } from '../ports/Dialogs';

const TOAST_DURATION_SECONDS = 3;

export class NativeDialogs implements Dialogs {
  requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }: Confirmation): Promise<boolean> {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  }

  showToast(title: string, kind: 'success' | 'error' = 'success'): void {
    toast({ title, preset: kind === 'success' ? 'done' : 'error', haptic: kind, duration: TOAST_DURATION_SECONDS });
  }
}
