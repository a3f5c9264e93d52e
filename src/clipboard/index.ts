export { copyText } from './copyText';
export { pasteText } from './pasteText';
