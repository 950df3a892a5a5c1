import { StyleSheet, useWindowDimensions } from 'react-native';

// The limits of Material Design's compact height and compact width.
const MAX_WINDOW_HEIGHT = 480;
const MIN_WINDOW_WIDTH = 600;

/** A phone in landscape has no height to spare, so its footer stands beside the content instead of under it. */
export function useHasSideFooter(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_WINDOW_HEIGHT && width >= MIN_WINDOW_WIDTH;
}

export const sideFooterStyles = StyleSheet.create({
  container: { flexDirection: 'row' },
  footer: { width: '36%', alignSelf: 'flex-end' },
});
