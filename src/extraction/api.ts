import type { NameModel } from './domain/createNameAssistant';

// Android's Gemini Nano comes through ML Kit, which reports usage to Google. Browsers have no model.
export function findDeviceModel(): NameModel | null {
  return null;
}
