/** Where the demo vehicles go besides the project sites. */
export const demoPlaces = {
  yard: { name: 'Gården', lat: 59.1788, lon: 18.0215 },
  gravelPit: { name: 'Grustaget', lat: 59.1402, lon: 17.9368 },
  supplier: { name: 'Rörgrossisten', lat: 59.2741, lon: 18.0652 },
};
