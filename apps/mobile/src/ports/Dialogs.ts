export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to true when the user confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** A `title` that is too long for a toast is shown in a dialog. */
  showToast(title: string, kind?: 'success' | 'error'): void;
}
