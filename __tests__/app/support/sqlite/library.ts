import { readFileSync } from 'node:fs';
import type SQLite from 'react-native-sqlite-storage';

function compile(file: string) {
  const source = readFileSync(
    require.resolve(`react-native-sqlite-storage/${file}`),
    'utf8',
  );
  // eslint-disable-next-line no-new-func
  const run = new Function(
    'module',
    'require',
    'global',
    'setImmediate',
    source,
  );
  return (onlyImport: unknown) => {
    const module = { exports: {} };
    // React Native's setImmediate is a microtask, so fake timers can't stall it.
    run(
      module,
      () => onlyImport,
      {},
      (task: () => void) => Promise.resolve().then(task),
    );
    return module.exports;
  };
}

const loadCore = compile('lib/sqlite.core.js');
const loadEntry = compile('sqlite.js');

/**
 * A fresh copy of the library's real JavaScript. It keeps its open files and
 * locks in module state, which must not outlive a relaunch or a test.
 */
export function loadLibrary(nativeModule: object): typeof SQLite {
  const reactNative = { NativeModules: { SQLite: nativeModule } };
  return loadEntry(loadCore(reactNative)) as typeof SQLite;
}
