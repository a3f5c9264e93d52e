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
  sendsTo: (host: string) => `Names are sent to ${host}.`,
  key: 'Cloud API key',
  keyHint: 'Kept on this device only.',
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
    'This app collects no data. Nothing leaves your phone unless you allow cloud, and then only the name is sent. Phone numbers never leave your phone through this app. Contacts you rename or add sync to your accounts like any other edit.',
};
