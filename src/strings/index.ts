import { getLocales } from 'expo-localization';
import { declareLanguage } from './declareLanguage';
import { en } from './en';
import { ko } from './ko';

const locale = getLocales().find(
  ({ languageCode }) => languageCode === 'ko' || languageCode === 'en',
);

export const language = locale?.languageCode === 'ko' ? 'ko' : 'en';
/** With the region, for times and sorting. */
export const languageTag = locale?.languageTag ?? language;
export const t = { en, ko }[language];

declareLanguage(language);
