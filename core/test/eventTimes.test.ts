import {expect, test} from 'vitest';
import {FRIDAY, friday, NEW_YORK, saturday} from '../../test/support/times';
import {hoursOf, spanOf} from '../src/eventTimes';

test.each([
  ['20:00', '23:00', null, friday('20:00'), friday('23:00')],
  ['22:00', '04:00', null, friday('22:00'), friday('04:00')],
  ['01:00', '09:00', null, friday('01:00'), saturday('09:00')],
  ['22:00', '22:00', null, friday('22:00'), saturday('22:00')],
  ['22:00', '04:00', '2027-01-17', friday('22:00'), saturday('04:00')],
])(
  'Friday from %s to %s, with end date %s, reads back as it was given',
  (startTime, endTime, endDate, startsAt, endsAt) => {
    const hours = {night: FRIDAY, startTime, endTime, endDate};
    expect(spanOf(hours, NEW_YORK)).toEqual({startsAt, endsAt});
    expect(hoursOf({startsAt, endsAt}, NEW_YORK)).toEqual(hours);
  },
);
