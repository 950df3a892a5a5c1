import { toast } from 'burnt';
import { AccessibilityInfo, Alert, Platform, ToastAndroid } from 'react-native';
import type { Confirmation, Dialogs } from '../ports/Dialogs';

const TOAST_DURATION_SECONDS = 3;
// Both systems truncate a toast after two lines, and a line on iOS holds about 20 characters.
const MAX_TOAST_LENGTH = 40;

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
    if (title.length > MAX_TOAST_LENGTH) return Alert.alert('', title);
    // burnt passes milliseconds where Android takes one of two constants, which gives the short duration.
    if (Platform.OS === 'android') return ToastAndroid.show(title, ToastAndroid.LONG);

    toast({ title, preset: kind === 'success' ? 'done' : 'error', haptic: kind, duration: TOAST_DURATION_SECONDS });
    // Unlike Android's toast, burnt's view is not announced.
    AccessibilityInfo.announceForAccessibility(title);
  }
}
