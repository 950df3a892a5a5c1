/** The map's tiles are light in both themes, so what is drawn on them has one set of colours. */
export const mapColors = {
  moving: '#17703A',
  idle: '#965A00',
  offline: '#5F6773',
  track: '#1D5FD1',
  selected: '#FFC400',
  area: '#FFC40040',
  foreground: '#16191D',
  surface: '#FFFFFF',
  creditSurface: '#FFFFFFCC',
};
