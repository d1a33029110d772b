// Phone numbers as people type them, turned into one form. Heavy: the join pages must not import it.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { invalid, valid, type Parsed } from '../protocol/problem';

// Address books wrap a copied number in invisible direction marks.
const INVISIBLE = /\p{Cf}/gu;

/**
 * Gives E.164. `region`, such as `GB`, is the country of a number typed without its country code.
 * Any number of a possible length passes: lists of assigned numbers are always out of date.
 */
export function parsePhone(typed: string, region: string): Parsed<string> {
  const text = typed.normalize('NFKC').replace(INVISIBLE, '').trim();
  if (text === '') return invalid('Enter a phone number');
  const country = region.toUpperCase();
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumberFromString(text.replace(/^\(\+/, '+('), { defaultCountry, extract: false });
  if (phone?.isPossible()) return valid(phone.number);
  return invalid(
    text.startsWith('+')
      ? 'Check the digits of this number'
      : 'Enter the full number with its area code. Start with + for another country.',
  );
}

/** For showing a number: `+1 415 555 0132`. */
export const formatPhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
