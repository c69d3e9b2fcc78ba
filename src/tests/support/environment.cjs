const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');
const { runsOnAndroid } = require('./androidTests.cjs');
const { spawnStandin } = require('./standinProcess.cjs');

const { freePort } = requireTypeScript('../../../backend/app/core/network.ts', module.filename);

// One stand-in a worker, started by the first test that needs it.
const port = freePort();
let standin;

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  #timers = [];
  #runs;

  constructor(config, context) {
    super(config, context);
    const isAndroid = config.projectConfig.displayName?.name === 'android';
    this.#runs = (name) => !isAndroid || runsOnAndroid(context.testPath, name);
  }

  handleTestEvent({ name, test }) {
    if (name === 'test_start' && !this.#runs(test.name)) test.mode = 'skip';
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
    // jest-expo replaces fetch with a silent stub.
    this.global.host = { fetch, startStandin: () => (standin ??= spawnStandin({ PORT })) };
  }

  // A phone's timers end with the app. Here a toast's would outlast the file and hold the worker open.
  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer.deref());
    await super.teardown();
  }
};
