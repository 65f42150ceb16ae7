const tsx = require('tsx/cjs/api');
const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const fromRoot = (path) => tsx.require(`../../../../../${path}`, __filename);

/** Gives a test file the built server, as the browser tests have it, and builds the app for it. */
module.exports = class WithServer extends NativeEnvironment {
  async setup() {
    await super.setup();
    const { buildServer } = await fromRoot('scripts/steps/buildServer.js');
    const { RunningServer, password } = await fromRoot('tests/acceptance/support/RunningServer.ts');
    const { textOnServer } = await fromRoot('tests/acceptance/support/storedText.ts');
    await buildServer();
    const server = (this.server = await RunningServer.start({ RATE_LIMIT: 'off' }));
    this.global.server = Object.assign(server, { password, text: () => textOnServer(server) });
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = server.url;
    this.global.nodeFetch = fetch;
  }

  async teardown() {
    await this.server?.dispose();
    await super.teardown();
  }
};
