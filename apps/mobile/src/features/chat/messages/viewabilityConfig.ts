/** A message is on screen when all of it is, or it covers a tenth of the list, for longer than scrolling past takes. */
export const viewabilityConfig = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 300 };
