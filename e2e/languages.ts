import { en } from '../src/strings/en';
import { ko } from '../src/strings/ko';

export const LANGUAGES = Object.entries({ en, ko });
