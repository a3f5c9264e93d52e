import { useEffect } from 'react';
import { useCategoriesLoaded } from '@/categories';
import { DialogHost } from '@/components/dialog/DialogHost';
import { TapShield } from '@/components/TapShield';
import { ToastHost } from '@/components/toast/ToastHost';
import { SamplePickerHost } from '@/contacts';
import { useTypefaces } from '@/design-system';
import { useSettingsLoaded, useSyncKeyPresence } from '@/settings';
import { MainStack } from './MainStack';

export function AppShell() {
  // All that the name field needs. History, the undo record and contacts are read when first used.
  const loaded = [useTypefaces(), useCategoriesLoaded(), useSettingsLoaded()];
  const syncKeyPresence = useSyncKeyPresence();
  useEffect(() => syncKeyPresence(), [syncKeyPresence]);
  const isReady = loaded.every(Boolean);

  if (!isReady) return null;
  return (
    <>
      <MainStack />
      <ToastHost />
      <TapShield />
      <SamplePickerHost />
      <DialogHost />
    </>
  );
}
