export interface LinkOpener {
  /** Opens `url` in the app that handles it. Rejects when there is none. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
