export { AiStatus } from './components/AiStatus';
export { MethodBadge } from './components/MethodBadge';
export { OfferButton } from './components/OfferButton';
export { describeModels } from './describeModels';
export { useNameAssistant } from './hooks/useNameAssistant';
