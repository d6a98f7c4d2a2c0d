/** Saturday 2027-01-16, 03:00 in the tests' time zone: no rush hour for two days. */
export const NOW = Date.parse('2027-01-16T03:00:00+01:00');
