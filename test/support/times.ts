import {instantInNight} from '@ropeline/core/nights';

export const NEW_YORK = {
  timezone: 'America/New_York',
  nightCutoff: '06:00',
  currency: 'USD',
  country: 'US',
};

export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';

const during = night => time =>
  instantInNight(night, time, NEW_YORK).toISOString();

/** An instant in Friday's night: `friday('01:30')` is on Saturday morning. */
export const friday = during(FRIDAY);
export const saturday = during(SATURDAY);
