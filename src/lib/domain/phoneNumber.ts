export { createNumberIndex } from './phone/createNumberIndex';
export {
  incompleteNumber,
  readPhoneNumber,
  type PhoneNumber,
} from './phone/readPhoneNumber';
export { toKeypad } from './phone/keypad';
