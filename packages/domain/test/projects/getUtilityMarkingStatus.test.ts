import { expect, test } from 'vitest';
import { getUtilityMarkingStatus } from '../../src/projects/getUtilityMarkingStatus';

test.each([
  [null, 'none'],
  ['2027-05-16', 'valid'],
  ['2027-05-15', 'expiring'],
  ['2027-05-12', 'expiring'],
  ['2027-05-11', 'expired'],
])('on 12 May, a marking that expires on %s is %s', (expiryDate, expectedStatus) => {
  expect(getUtilityMarkingStatus({ utility_locate_expiry_date: expiryDate }, '2027-05-12')).toBe(expectedStatus);
});
