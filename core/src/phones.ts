import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** The number in E.164, or null when it is not a possible one. */
export const parsePhone = (typed: string, country: string): string | null => {
  const phone = parsePhoneNumberFromString(
    typed,
    isSupportedCountry(country) ? country : undefined,
  );
  return phone?.isPossible() ? phone.number : null;
};

/** The national form for the venue's own country, else the international. */
export const formatPhone = (e164: string, country: string) => {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  const national = phone.formatNational();
  return parsePhone(national, country) === e164
    ? national
    : phone.formatInternational();
};
