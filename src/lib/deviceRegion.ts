import { getLocales } from 'expo-localization';

/** The region in which a phone number with no country code is read. */
export function deviceRegion(): string | null {
  return getLocales()[0].regionCode;
}
