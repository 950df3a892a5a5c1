import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

const lightColors = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  border: '#D9DCE1',
  text: '#16191D',
  textMuted: '#505863',
  primary: '#FFC400',
  onPrimary: '#16191D',
  success: '#17703A',
  successSurface: '#E2F4E8',
  warning: '#7A4A00',
  warningSurface: '#FFF1CC',
  danger: '#B3261E',
  dangerSurface: '#FCE8E6',
  scrim: '#00000080',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#101215',
  surface: '#1C2025',
  border: '#353B44',
  text: '#F3F4F6',
  textMuted: '#AAB2BD',
  primary: '#FFC400',
  onPrimary: '#16191D',
  success: '#7BD99A',
  successSurface: '#14301E',
  warning: '#FFD166',
  warningSurface: '#3A2E0B',
  danger: '#FF9C94',
  dangerSurface: '#3F1714',
  scrim: '#000000B3',
};

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useIsDarkTheme(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark');
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'background' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 12, card: 16, pill: 999 };

/** Large enough for a gloved thumb. */
export const TOUCH_TARGET_SIZE = 56;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** Keeps content at a readable width on a tablet. */
export const contentWidth = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const typography = {
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  detail: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  detailLabel: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
} as const;
