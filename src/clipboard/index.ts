export { readClipboard } from './api';
export { copyText } from './copyText';
