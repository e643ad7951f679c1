import { configure } from '@testing-library/react-native';

// Screens load lazily, and Babel compiles each one on its first use.
configure({ asyncUtilTimeout: 60_000 });

// Node has these, and Hermes can't be counted on for them.
for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with']) delete Array.prototype[name];

// Skia's own Jest set-up replaces the whole package, and would hide a part that can't load on a
// phone. Here only its native module is replaced, by CanvasKit.
jest.mock('@shopify/react-native-skia/lib/module/specs/NativeSkiaModule', () => ({
  install() {
    const { JsiSkApi } = require('@shopify/react-native-skia/lib/module/skia/web');
    global.SkiaApi = JsiSkApi(global.CanvasKit);
    return true;
  },
}));

// Expo's stand-in for the older file API doesn't see the files of its stand-in for the newer one.
jest.mock('expo-file-system/legacy', () => ({
  async readDirectoryAsync(uri) {
    const { Directory } = require('expo-file-system');
    return new Directory(uri).list().map(({ name }) => name);
  },
}));
