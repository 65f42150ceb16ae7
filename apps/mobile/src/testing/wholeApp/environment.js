const tsx = require('tsx/cjs/api');
const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

// The stand-in for the phone's network leads this name to the server on loopback.
const PUBLIC_URL = 'https://notebook.example';

const fromRoot = (path) => tsx.require(`../../../../../${path}`, __filename);

/** Gives a test file the built server, as the browser tests have it, and builds the app for it. */
module.exports = class WithServer extends NativeEnvironment {
  async setup() {
    await super.setup();
    const { buildServer } = await fromRoot('scripts/steps/buildServer.js');
    const { RunningServer, password } = await fromRoot('tests/acceptance/support/RunningServer.ts');
    const { textOnServer } = await fromRoot('tests/acceptance/support/storedText.ts');
    await buildServer();
    const server = (this.server = await RunningServer.start({ PUBLIC_URL, RATE_LIMIT: 'off' }));
    this.global.server = Object.assign(server, { password, text: () => textOnServer(server) });
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = PUBLIC_URL;
    this.global.process.env.EXPO_PUBLIC_PUSH_PROJECT_ID = 'project';
    this.global.nodeFetch = fetch;
  }

  async teardown() {
    await this.server?.dispose();
    await super.teardown();
  }
};
