// The native halves of Expo's packages, by the names that their JavaScript asks for.
import { randomUUID } from 'node:crypto';

import { JPEG } from '../../memory-server/fixtures';
import { device } from './device';
import { moveApp, sendLink } from './system-events';

const BUILD = {
  scheme: 'neeljyot',
  extra: { apiUrl: 'https://api.neeljyot.example', hasMapKey: true, hasFirebase: true },
};

const filesUnder = (uri: string) =>
  [...device.disk.files.keys()].filter((file) => `${file}/`.startsWith(uri.replace(/\/?$/, '/')));

class Entry {
  uri: string;
  constructor(uri: string) {
    this.uri = uri;
  }
  get exists() {
    return filesUnder(this.uri).length > 0;
  }
  get modificationTime() {
    return [...device.disk.files.keys()].indexOf(this.uri);
  }
  validatePath() {}
  create() {}
  write(bytes: Uint8Array) {
    device.disk.files.set(this.uri, bytes);
  }
  async bytes() {
    return device.disk.files.get(this.uri);
  }
  delete() {
    for (const file of filesUnder(this.uri)) device.disk.files.delete(file);
  }
  listAsRecords() {
    const depth = this.uri.replace(/\/?$/, '/').length;
    const entries = filesUnder(this.uri).map(
      (file) => file.slice(0, file.indexOf('/', depth) + 1) || file,
    );
    return [...new Set(entries)].sort().map((uri) => ({ uri, isDirectory: uri.endsWith('/') }));
  }
}

function cachePhoto() {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  device.disk.files.set(uri, JPEG);
  return { uri, width: 4000, height: 3000, base64: Buffer.from(JPEG).toString('base64') };
}

const picked = () => ({ canceled: false, assets: [cachePhoto()] });

function permission(name: 'camera' | 'location') {
  const granted = device[name] === 'granted';
  return { granted, canAskAgain: device[name] !== 'blocked' };
}

async function prompt(name: 'camera' | 'location') {
  device.permissionPrompts += 1;
  return permission(name);
}

const fixInSurat = async () => ({ coords: { latitude: 21.2, longitude: 72.83 } });
const release = () => {};

export const EXPO_MODULES = {
  ExponentConstants: { manifest: BUILD, executionEnvironment: 'bare', appOwnership: null },
  ExpoCrypto: { randomUUID },
  ExpoLinking: { getLinkingURL: () => device.launchLink },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => device.disk.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => device.disk.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => device.disk.keychain.delete(key),
  },
  FileSystem: {
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
    FileSystemFile: Entry,
    FileSystemDirectory: Entry,
  },
  ExpoLocation: {
    getForegroundPermissionsAsync: async () => permission('location'),
    requestForegroundPermissionsAsync: () => prompt('location'),
    getLastKnownPositionAsync: fixInSurat,
    getCurrentPositionAsync: fixInSurat,
  },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: () => prompt('camera'),
    launchImageLibraryAsync: async () => picked(),
    async launchCameraAsync() {
      if (!device.isKilledBehindCamera) return picked();
      device.pendingPhoto = picked();
      return new Promise(() => {});
    },
    getPendingResultAsync: async () => device.pendingPhoto,
  },
  ExpoImageManipulator: {
    manipulate: () => ({
      release,
      resize() {},
      renderAsync: async () => ({ release, saveAsync: async () => cachePhoto() }),
    }),
  },
  ExpoWebBrowser: {
    // iOS keeps the return link to the session.
    openAuthSessionAsync: (url) =>
      new Promise((resolve) => {
        device.browser = { url, close: (link) => resolve({ type: link ? 'success' : 'cancel' }) };
      }),
    // Android opens another app, and tells the link to every listener.
    async openBrowserAsync(url) {
      const close = (link?: string) => {
        if (link) sendLink(link);
        moveApp('active');
      };
      device.browser = { url, close };
      moveApp('background');
      return { type: 'opened' };
    },
  },
};
