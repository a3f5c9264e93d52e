import { count } from './count';

export const settings = {
  title: 'Settings',
  subtitle: 'Extraction and privacy',
  aiExtraction: 'AI extraction',
  modes: {
    off: { title: 'Off', detail: 'Use your category formats only' },
    device: {
      title: 'On-device only',
      detail: 'Also use this phone’s model, if it has one',
    },
    cloud: {
      title: 'Allow cloud',
      detail: 'Ask the cloud when those find nothing',
    },
  },
  noModel: 'This device has no on-device model.',
  noEndpoint: 'This build has no cloud endpoint, so nothing is sent.',
  sendsTo: (host: string) =>
    `A contact’s whole saved name is sent to ${host}, with any note that you wrote in it.`,
  key: 'Cloud API key',
  keyHint: 'Kept on this device only.',
  keyMissing: 'No key is saved, so nothing is sent yet.',
  keyRefused: 'The cloud refused this key last time. Enter another.',
  keyReplace: 'Replace key',
  keySaved: 'Saved',
  keyRemove: 'Remove key',
  keyInvalid:
    'A key has only Latin letters, digits and symbols, with no spaces',
  keyFailed: 'Could not store the key',
  keyRemoveFailed: 'Could not remove the key',
  former: 'Former templates',
  noFormer: 'None kept',
  forget: (amount: number) => `Forget ${count(amount, 'former template')}`,
  formerDetail:
    'Labels of edited and deleted templates still come off contacts.',
  forgetTitle: 'Forget former templates?',
  forgetBody:
    'These labels will no longer come off by themselves. No category or contact is changed.',
  forgetConfirm: 'Forget',
  privacy: 'Privacy',
  privacyNote:
    'This app collects no data. Nothing leaves your phone unless you allow cloud, and then only a contact’s whole saved name is sent, never one that holds a phone number or email address. Whether a contact syncs depends on the account that your phone keeps it in.',
};
