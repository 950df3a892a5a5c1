import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useDependencies } from '../ports/Dependencies';
import { navigateBack } from './navigateBack';

/** Returns a function that confirms a submit with a toast and leaves the screen, unless the user already has. */
export function useFinishScreen(): (toastTitle: string) => void {
  const { dialogs } = useDependencies();
  const navigation = useNavigation();
  // The screen stays focused until the queued navigation runs, so a double tap would otherwise go back twice.
  const isLeaving = useRef(false);
  return (toastTitle) => {
    if (isLeaving.current) return;
    dialogs.showToast(toastTitle);
    isLeaving.current = navigation.isFocused();
    if (isLeaving.current) navigateBack();
  };
}
