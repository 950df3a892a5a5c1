export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns a function that unsubscribes. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void;
}
