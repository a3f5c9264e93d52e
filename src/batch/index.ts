export { BatchProgress } from './components/run/BatchProgress';
export { BatchSummary } from './components/run/BatchSummary';
export { ContactSelector } from './components/select/ContactSelector';
export { PreviewEditor } from './components/preview/PreviewEditor';
export { useBatch } from './hooks/useBatch';
export type { BatchPeople } from './domain/batchRow';
export { MAX_BATCH_SIZE } from './hooks/useSelection';
