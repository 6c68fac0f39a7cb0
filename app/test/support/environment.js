const timers = require('node:timers');
const { pathToFileURL } = require('node:url');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

// Babel would turn a plain import() into a require().
const importModule = new Function('specifier', 'return import(specifier)');
let serverSide;

/** Gives tests what lies outside the app: real sockets and timers, stand-ins and the backend. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = {
      timers,
      loadServers: () =>
        (serverSide ??= importModule('tsx/esm/api').then(({ tsImport }) =>
          tsImport('../../../e2e/support/stack.ts', pathToFileURL(__filename).href),
        )),
    };
  }
};
