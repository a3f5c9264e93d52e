export { readCloudKey } from './api';
export { SettingsButton } from './components/SettingsButton';
export { SettingsForm } from './components/SettingsForm';
export { useChangeSettings } from './hooks/useChangeSettings';
export { useKeepSelectedCategory } from './hooks/useKeepSelectedCategory';
export { useSettings, useSettingsLoaded } from './hooks/useSettings';
export { useSyncKeyPresence } from './hooks/useSyncKeyPresence';
