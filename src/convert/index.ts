export { ConvertForm } from './components/ConvertForm';
export { FirstFormatPanel } from './components/FirstFormatPanel';
export { useSelectedCategory } from './hooks/useSelectedCategory';
