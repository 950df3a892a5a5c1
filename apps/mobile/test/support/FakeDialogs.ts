import type { Confirmation, Dialogs } from '../../src/ports/Dialogs';

export class FakeDialogs implements Dialogs {
  readonly confirmations: Confirmation[] = [];
  readonly toasts: string[] = [];
  /** The user's answer to every confirmation. */
  isConfirmed = true;

  async requestConfirmation(confirmation: Confirmation) {
    this.confirmations.push(confirmation);
    return this.isConfirmed;
  }

  showToast(title: string) {
    this.toasts.push(title);
  }
}
