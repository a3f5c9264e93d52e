export { AiStatus } from './components/AiStatus';
export { MethodBadge } from './components/MethodBadge';
export { NameChoice } from './components/NameChoice';
export { NameChoices } from './components/NameChoices';
export { OriginalName } from './components/OriginalName';
export { describeModels, useNameAssistant } from './models';
