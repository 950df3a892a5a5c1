import { useNavigation } from 'expo-router';
import { useDependencies } from '../ports/Dependencies';
import { navigateBack } from './navigateBack';

/** Returns a function that confirms a submit with a toast and leaves the screen, unless the user already has. */
export function useFinishScreen(): (toastTitle: string) => void {
  const { dialogs } = useDependencies();
  const navigation = useNavigation();
  return (toastTitle) => {
    dialogs.showToast(toastTitle);
    if (navigation.isFocused()) navigateBack();
  };
}
