export { BatchCard } from './components/BatchCard';
export { ConverterProvider } from './components/ConverterProvider';
export { ConvertForm } from './components/ConvertForm';
export { FirstFormatPanel } from './components/FirstFormatPanel';
