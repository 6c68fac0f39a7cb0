// The native modules behind recordings, voice messages and mail.
import { disk } from './fake-file-system';
import { otherApps } from './fake-other-apps';
import { microphone } from './fake-recorder';
import { keychain } from './fake-secure-store';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-mail-composer', () => jest.requireActual('./fake-other-apps').mailComposer);
jest.mock('expo-secure-store', () => jest.requireActual('./fake-secure-store'));
jest.mock('expo-sharing', () => jest.requireActual('./fake-other-apps').sharing);

export function eraseFiles() {
  disk.erase();
  keychain.clear();
  microphone.reset();
  otherApps.reset();
}
