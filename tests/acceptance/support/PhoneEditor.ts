import { DeviceSettings, openWorkspace } from '@notebook/client';
import { createTestPorts } from '@notebook/client/testing';
import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SharedEditor } from '../../../apps/mobile/src/features/editor/surface/bridge/SharedEditor';
import { Surface } from '../../../apps/mobile/src/features/editor/surface/bridge/Surface';

const bridgeMs = 200;

/**
 * The editor's page as it is exported for phones, in Chromium. The app's side of the bridge runs in
 * this process on a real workspace; only the web view between them is a stand-in.
 */
export class PhoneEditor {
  readonly editor = new SharedEditor(
    (id) => this.workspace.notes.open(id),
    (message) => this.inject(`window._domRefProxy?.receive(${JSON.stringify(message)})`),
  );
  private injected = Promise.resolve();

  private constructor(
    private readonly page: Page,
    readonly workspace: Awaited<ReturnType<typeof openWorkspace>>,
  ) {}

  static async start(page: Page, bundle: string) {
    const ports = createTestPorts();
    const device = await DeviceSettings.open(ports);
    const phone = new PhoneEditor(
      page,
      await openWorkspace(ports, device, { userId: null, token: () => null }),
    );
    await page.exposeFunction('postToApp', (json) => phone.onMessage(JSON.parse(json)));
    await page.addInitScript(`window.ReactNativeWebView = {
      postMessage: (json) => postToApp(json),
      injectedObjectJson: () => '{"EXPO_DOM_HOST_OS":"ios","initialProps":{"names":["send"],"props":{}}}',
    }`);
    const html = readdirSync(bundle).find((name) => name.endsWith('.html'))!;
    await page.goto(pathToFileURL(join(bundle, html)).href);
    return phone;
  }

  /** As a note's screen does. */
  show(noteId: string, language = 'en') {
    const surface = new Surface(noteId);
    surface.configure({
      label: 'Note text',
      placeholder: '',
      appearance: 'light',
      textScale: 1,
      showMarks: false,
      reading: { title: '', language },
    });
    this.editor.hold({ name: noteId, surface });
    return surface;
  }

  /** Resolves once the page has everything that was sent to it. */
  delivered() {
    return this.injected;
  }

  private onMessage({ type, data }) {
    if (type === '$$native_action') setTimeout(() => this.editor.receive(data.args[0]), bridgeMs);
  }

  private inject(script: string) {
    const arrival = new Promise((resolve) => setTimeout(resolve, bridgeMs));
    this.injected = Promise.all([this.injected, arrival])
      .then(() => this.page.evaluate(script))
      // A script for a page that is being reloaded or closed is lost, as on a phone.
      .then(undefined, (error) => {
        if (!/closed|destroyed|Test ended/.test(error.message)) throw error;
      });
  }
}
