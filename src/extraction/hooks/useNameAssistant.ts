import { useCallback } from 'react';
import { readCloudKey, useSettings } from '@/settings';
import { findDeviceModel } from '../api';
import { readCloudSettings } from '../cloud/cloudSettings';
import { createCloudModel } from '../cloud/createCloudModel';
import { createNameAssistant } from '../domain/createNameAssistant';

/** Starts an assistant for one pick or one batch, which then counts its own timeouts. */
export function useNameAssistant() {
  const { aiMode } = useSettings();
  return useCallback(() => {
    const cloud = readCloudSettings();
    return createNameAssistant(
      aiMode,
      findDeviceModel(),
      cloud && createCloudModel(cloud, readCloudKey),
    );
  }, [aiMode]);
}
