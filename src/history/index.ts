export { ClearHistoryButton } from './components/ClearHistoryButton';
export { HistoryList } from './components/HistoryList';
export { useAddHistory } from './hooks/useAddHistory';
export { useDetachCategory } from './hooks/useDetachCategory';
export { saveNames } from './saveNames';
export { useHistoryCaughtUp } from './hooks/useHistoryCaughtUp';
export { useMarkUndone } from './hooks/useMarkUndone';
