/** Covers the app from launch until it is hidden. */
export interface SplashScreen {
  /** Does nothing when it is already hidden. */
  hideScreen(): void;
}
