export { noteKeyVerdict, readCloudKey, useSyncKeyPresence } from './cloudKey';
export { SettingsButton } from './components/SettingsButton';
export { SettingsForm } from './components/SettingsForm';
export {
  useChangeSettings,
  useKeepSelectedCategory,
  useSettings,
  useSettingsLoaded,
} from './hooks/useSettings';
export { storedSettings } from './storedSettings';
