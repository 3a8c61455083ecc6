import * as fc from 'fast-check';

import { createTimeEntry, parseTimeEntry } from './timeEntry';

test('parses the entry of any time back to that time', () => {
  fc.assert(
    fc.property(fc.nat(1439), fc.boolean(), (minuteOfDay, uses24HourClock) => {
      expect(parseTimeEntry(createTimeEntry(minuteOfDay, uses24HourClock))).toBe(minuteOfDay);
    }),
    { seed: 1 },
  );
});

test.each([
  ['AM', 30],
  ['PM', 750],
])('parses 12:30 %s as minute %i', (dayPeriod, expected) => {
  expect(parseTimeEntry({ hourText: '12', minuteText: '30', dayPeriod })).toBe(expected);
});

test.each([
  ['', '00', null],
  ['24', '00', null],
  ['8', '60', null],
  ['-1', '00', null],
  ['8.', '00', null],
  ['0', '00', 'AM'],
  ['13', '00', 'PM'],
])('rejects hour "%s" with minute "%s" and day period %s', (hourText, minuteText, dayPeriod) => {
  expect(parseTimeEntry({ hourText, minuteText, dayPeriod })).toBeNull();
});
