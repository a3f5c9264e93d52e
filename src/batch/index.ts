export { BatchEntryCard } from './components/BatchEntryCard';
export { BatchProgress } from './components/BatchProgress';
export { BatchSummary } from './components/BatchSummary';
export { ContactSelector } from './components/ContactSelector';
export { PreviewEditor } from './components/PreviewEditor';
export { useBatch } from './hooks/useBatch';
