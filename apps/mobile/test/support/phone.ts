// Stand-ins for the phone's own modules, which no test machine has.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ measurementSystem: 'metric', regionCode: 'DE' }]),
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true }],
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    get size() {
      return fs.statSync(this.uri).size;
    }
    create = () => fs.mkdirSync(this.uri, { recursive: true });
    delete = () => fs.rmSync(this.uri, { recursive: true });
    copy = (to) => fs.promises.copyFile(this.uri, to.uri);
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});
// Node's networking, doing what React Native's does: a body of `{ uri }` is sent from that file.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  const overHttp = axios.getAdapter('http');
  const { createReadStream } = jest.requireActual('node:fs');
  axios.defaults.adapter = jest.fn((call) =>
    overHttp(call.data?.uri ? { ...call, data: createReadStream(call.data.uri) } : call),
  );
  return axios;
});
jest.mock('expo-location', () => {
  const phone = { granted: false, coords: null };
  return {
    phone,
    Accuracy: {},
    getForegroundPermissionsAsync: async () => ({ ...phone }),
    requestForegroundPermissionsAsync: async () => ({ ...phone }),
    getCurrentPositionAsync: async () => ({ ...phone }),
  };
});
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
