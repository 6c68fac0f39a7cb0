// expo-mail-composer and expo-sharing, which hand files to other apps.
import { Platform } from 'react-native';
import { disk } from './fake-file-system';

export const otherApps = {
  hasMailAccount: true,
  drafts: [],
  shared: [],
  reset() {
    Object.assign(this, { hasMailAccount: true, drafts: [], shared: [] });
  },
};

/** What the other app sees. It throws unless the address is that of a file which exists. */
const received = (uri) => ({
  name: decodeURIComponent(uri.split('/').at(-1)),
  size: disk.read(uri).length,
});

export const mailComposer = {
  isAvailableAsync: async () => otherApps.hasMailAccount,
  async composeAsync({ attachments = [], ...draft }) {
    if (!otherApps.hasMailAccount) throw new Error('Mail services are not available');
    otherApps.drafts.push({ ...draft, attachments: attachments.map(received) });
    return { status: Platform.OS === 'android' ? 'sent' : 'cancelled' };
  },
};

export const sharing = {
  async shareAsync(uri, { dialogTitle } = {}) {
    otherApps.shared.push({ ...received(uri), dialogTitle });
  },
};
