export { saveNames, useAddHistory } from './addToHistory';
export { HistoryList } from './components/HistoryList';
export { useHistory } from './hooks/useHistory';
export { clearHistory, useDetachCategory } from './removeFromHistory';
