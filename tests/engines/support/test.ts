import { expect, test as base } from '@playwright/test';
import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Builder } from 'selenium-webdriver';
import { RunningServer } from '../../acceptance/support/RunningServer';
import { Tab } from './Tab';

const engines = {
  WebKit: {
    command: ['xvfb-run', '-a', 'WebKitWebDriver'],
    capabilities: { browserName: 'MiniBrowser' },
  },
  Firefox: {
    command: ['geckodriver', '--websocket-port=0'],
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': { args: ['--headless', '--width=500', '--height=900'] },
    },
  },
};

export const test = base.extend<{ tab: Tab; server: RunningServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async server({}, use) {
    const server = await RunningServer.start();
    await use(server);
    await server.dispose();
  },

  async tab({ server }, use, testInfo) {
    const { command, capabilities } = engines[testInfo.project.name];
    const [port, HOME] = [await getPort(), mkdtempSync(join(tmpdir(), 'browser-'))];
    // In a group of its own, so that the display and the browser end with it.
    const { pid } = spawn(command[0], [...command.slice(1), `--port=${port}`], {
      detached: true,
      stdio: 'ignore',
      env: { PATH: process.env.PATH, HOME, LANG: 'C.UTF-8' },
    });
    try {
      const url = `http://127.0.0.1:${port}`;
      await expect(() => fetch(`${url}/status`)).toPass();
      const driver = await new Builder().usingServer(url).withCapabilities(capabilities).build();
      await use(new Tab(driver, server.url));
      writeFileSync(testInfo.outputPath('last.png'), await driver.takeScreenshot(), 'base64');
      await driver.quit();
    } finally {
      process.kill(-pid!);
      rmSync(HOME, { recursive: true, force: true, maxRetries: 10 });
    }
  },
});
