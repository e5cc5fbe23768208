// The globals that the app has on a phone and the command-line VM lacks. Add only what React
// Native, Expo or the app's own Hermes really provides: a missing global must fail here too.
import structuredClone from '@ungap/structured-clone';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

class TextEncoder {
  encode(text) {
    const byteString = unescape(encodeURIComponent(text));
    return Uint8Array.from(byteString, (character) => character.charCodeAt(0));
  }
}

function readElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}

// Built into the app's Hermes, which is newer than this VM.
Object.assign(globalThis, { TextEncoder });
// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', { value: readElementAt });

// Installed by React Native.
const { clearTimeout: clearVmTimeout, print } = globalThis;
Object.assign(globalThis, {
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  process: { env: {} },
  console: { assert() {}, debug: print, error: print, info: print, log: print, warn: print },
  performance: { now: Date.now },
  clearTimeout: (timerId) => timerId !== undefined && clearVmTimeout(timerId),
  queueMicrotask: (callback) => void Promise.resolve().then(callback),
  AbortController,
  AbortSignal,
});

// Installed by Expo.
Object.assign(globalThis, { structuredClone, TextDecoder });
Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');
// As an import this would be dropped: Expo's package does not list its side effects.
require('expo/virtual/streams');
// This module needs TextEncoder and TextDecoder when it loads.
const { URL, URLSearchParams } = require('expo/src/winter/url');

Object.assign(globalThis, { URL, URLSearchParams });
