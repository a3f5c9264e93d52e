import { findDeviceModel } from './api';
import { readCloudSettings } from './cloud/cloudSettings';

export function describeModels() {
  const cloud = readCloudSettings();
  return {
    hasDeviceModel: findDeviceModel() !== null,
    cloudHost: cloud && new URL(cloud.endpoint).host,
  };
}
