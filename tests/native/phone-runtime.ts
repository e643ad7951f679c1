import { createContext, runInContext } from 'node:vm';

/** Stands for any native object: it can be read, called and extended, and does nothing. */
function anything(known = {}) {
  return new Proxy(function () {}, {
    get(target, key) {
      if (key in known) return known[key];
      if (key === Symbol.toPrimitive) return () => '';
      if (typeof key === 'symbol' || key === 'then') return undefined;
      return key === 'prototype' ? target.prototype : (known[key] = anything());
    },
    set: (_, key, value) => Reflect.set(known, key, value),
    apply: () => anything(),
  });
}

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const withConstants = (constants) => anything({ getConstants: () => constants });

/** What the native side puts in place before a bundle runs. The rest must come from the bundle. */
function nativeGlobals() {
  class NativeObject {
    addListener() {}
  }
  const globals = {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeFabricUIManager: anything(),
    nativeLoggingHook() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: anything({
      DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
      SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
      EXDevLauncher: null,
      RNSkiaModule: { install: () => Boolean((globals.SkiaApi = anything())) },
    }),
    expo: anything({
      EventEmitter: NativeObject,
      NativeModule: NativeObject,
      SharedObject: NativeObject,
      SharedRef: NativeObject,
      modules: anything({ ExponentConstants: { manifest: null }, ExpoUpdates: null }),
    }),
    setTimeout() {},
    clearTimeout() {},
    setInterval() {},
    clearInterval() {},
    requestAnimationFrame() {},
    cancelAnimationFrame() {},
    TextEncoder,
    atob,
    btoa,
  };
  return globals;
}

const WITHOUT_WHAT_HERMES_MAY_LACK = `
  delete globalThis.FinalizationRegistry;
  delete globalThis.WebAssembly;
  delete Object.groupBy;
  for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with']) delete Array.prototype[name];
`;

/**
 * Starts a bundle with none of Node's or a browser's globals, then loads every module in it, as
 * opening each screen would. Metro treats a throw while loading as fatal, so none can be caught.
 */
export function loadEveryModule(code) {
  const phone = createContext(nativeGlobals());
  const firstModuleAt = code.indexOf('\n__d(');
  runInContext(WITHOUT_WHAT_HERMES_MAY_LACK + code.slice(0, firstModuleAt), phone);
  const ids = [];
  const define = phone.__d;
  phone.__d = (factory, id, dependencies) => {
    ids.push(id);
    define(factory, id, dependencies);
  };
  const errors = new Set();
  phone.ErrorUtils.reportFatalError = ({ message }) => errors.add(message);
  runInContext(code.slice(firstModuleAt), phone);
  // This polyfill can only be loaded through its global.
  runInContext('structuredClone', phone);
  for (const id of ids) phone.__r(id);
  return { modules: ids.length, errors: [...errors] };
}
