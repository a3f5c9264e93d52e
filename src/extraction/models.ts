import { useCallback } from 'react';
import {
  noteKeyVerdict,
  readCloudKey,
  storedSettings,
  useSettings,
} from '@/settings';
import { findDeviceModel } from './api';
import { createCloudModel, readCloudSettings } from './cloudModel';
import { createNameAssistant } from './domain/createNameAssistant';

/**
 * Starts an assistant for one pick or one batch, which then counts its own
 * timeouts. There is none when the mode leaves no model to ask.
 */
export function useNameAssistant() {
  const { aiMode } = useSettings();
  return useCallback(() => {
    const device = findDeviceModel();
    if (aiMode === 'off' || (aiMode === 'device' && !device)) return null;
    const cloud = readCloudSettings();
    return createNameAssistant(
      async () => (await storedSettings.read()).aiMode,
      device,
      cloud && createCloudModel(cloud, readCloudKey, noteKeyVerdict),
    );
  }, [aiMode]);
}

export function describeModels() {
  const cloud = readCloudSettings();
  return {
    hasDeviceModel: findDeviceModel() !== null,
    cloudHost: cloud && new URL(cloud.endpoint).host,
  };
}
