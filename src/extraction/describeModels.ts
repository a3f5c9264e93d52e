import { findDeviceModel } from './api';
import { readCloudSettings } from './cloudModel';

export function describeModels() {
  const cloud = readCloudSettings();
  return {
    hasDeviceModel: findDeviceModel() !== null,
    cloudHost: cloud && new URL(cloud.endpoint).host,
  };
}
