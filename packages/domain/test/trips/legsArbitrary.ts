import fc from 'fast-check';

/** Legs with durations and speeds on both sides of each threshold. */
export const legsArbitrary = fc.array(
  fc.record({
    minutes: fc.constantFrom(0.5, 2, 5, 5.5, 7, 15, 90),
    speedKmh: fc.constantFrom(0, 0, 0, 4, 6, 60, -60),
    reportedSpeedKmh: fc.constantFrom(undefined, undefined, undefined, 0, 20),
    ignition: fc.constantFrom(true, true, null, false),
    isSilent: fc.constantFrom(false, false, true),
  }),
  { minLength: 3, maxLength: 12 },
);
