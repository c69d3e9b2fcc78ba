const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');
const { spawnStandin } = require('./standinProcess.cjs');
const { filesInShare, runsOnAndroid } = require('./testFiles.cjs');

const { freePort } = requireTypeScript('../../../backend/app/core/network.ts', module.filename);

// One stand-in a worker, started by the first test that needs it.
const port = freePort();
let standin;

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  #timers = [];
  #file;
  #isAndroid;

  constructor(config, context) {
    super(config, context);
    this.#file = context.testPath;
    this.#isAndroid = config.projectConfig.displayName?.name === 'android';
  }

  handleTestEvent({ name, test }) {
    if (name !== 'test_start' || !this.#isAndroid) return;
    // In a share, the outermost block has the file's name.
    let within = this.#file;
    for (let block = test.parent; block; block = block.parent) within += ` ${block.name}`;
    if (!runsOnAndroid(within, test.name)) test.mode = 'skip';
  }

  async setup() {
    await super.setup();
    const PORT = String(await port);
    this.global.process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${PORT}`;
    this.global.setTimeout = (...what) => {
      const timer = setTimeout(...what);
      this.#timers.push(new WeakRef(timer));
      return timer;
    };
    this.global.host = {
      // jest-expo replaces fetch with a silent stub.
      fetch,
      startStandin: () => (standin ??= spawnStandin({ PORT })),
      filesInShare: () => filesInShare(this.#file),
    };
  }

  // A phone's timers end with the app. Here a toast's would outlast the file and hold the worker open.
  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer.deref());
    await super.teardown();
  }
};
