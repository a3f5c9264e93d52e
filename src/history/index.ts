export { addCopies, saveNames } from './addToHistory';
export { HistoryList } from './components/HistoryList';
export { clearHistory, useDetachCategory } from './removeFromHistory';
export { useHistory } from './storedHistory';
