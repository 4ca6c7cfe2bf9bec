import {CURRENCIES} from '@ropeline/core/money';
import {sortBy, union} from 'es-toolkit';
import atlas from 'moment-timezone/data/meta/latest.json';
import {isSupportedCountry} from 'libphonenumber-js';
import {i18n} from '../../locales/i18n';

const countries: Record<string, {name: string; zones: string[]}> =
  atlas.countries;
const zones: Record<string, {countries: string[]}> = atlas.zones;

// ISO 4217 also lists units of account, in which nobody pays.
const FUNDS = [
  'BOV',
  'CHE',
  'CHW',
  'CLF',
  'COU',
  'CUC',
  'MXV',
  'USN',
  'UYI',
  'UYW',
];

export const countryOptions = () =>
  sortBy(
    Object.entries(countries)
      .filter(([code]) => isSupportedCountry(code))
      .map(([code, {name}]) => ({
        value: code,
        label: i18n.t(`accounts.countries.${code}`, {defaultValue: name}),
      })),
    ['label'],
  );

export const zoneOptions = () =>
  union(Object.keys(zones), ['UTC'])
    .sort()
    .map(zone => ({value: zone, label: zone.replaceAll('_', ' ')}));

export const currencyOptions = () =>
  CURRENCIES.map(({code, name}) => ({value: code, label: `${name} (${code})`}));

// Not moment's guess, which takes a device on UTC for one in Abidjan.
const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The likeliest zone and currency for a venue in a country. */
export const usualFor = (country: string) => {
  const candidates = [deviceZone(), ...(countries[country]?.zones ?? [])];
  const timezone =
    candidates.find(zone => zones[zone]?.countries[0] === country) ?? '';
  // A national currency's code starts with its country's.
  const national = CURRENCIES.find(
    ({code}) => code.startsWith(country) && !FUNDS.includes(code),
  );
  return {
    country,
    timezone,
    currency: national?.code ?? (timezone.startsWith('Europe/') ? 'EUR' : ''),
  };
};

/** From this device's own zone. */
export const guessPlace = () => {
  const country = zones[deviceZone()]?.countries[0];
  return country
    ? usualFor(country)
    : {country: '', timezone: '', currency: ''};
};
