import { DeviceSettings, openWorkspace } from '@notebook/client';
import { createTestPorts } from '@notebook/client/testing';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { WebSocketServer } from 'ws';
import { SharedEditor } from '../../../apps/mobile/src/features/editor/surface/bridge/SharedEditor';
import { Surface } from '../../../apps/mobile/src/features/editor/surface/bridge/Surface';

const bridgeMs = 200;

/** What a web view gives its page, over a socket. */
const webViewScript = (port) => `<script>{
  const app = new WebSocket('ws://127.0.0.1:${port}');
  const opened = new Promise((resolve) => (app.onopen = resolve));
  app.onmessage = ({ data }) => {
    window._domRefProxy?.receive(JSON.parse(data));
    app.send('{"type":"delivered"}');
  };
  window.ReactNativeWebView = {
    postMessage: (json) => opened.then(() => app.send(json)),
    injectedObjectJson: () => '{"EXPO_DOM_HOST_OS":"ios","initialProps":{"names":["send"],"props":{}}}',
  };
}</script>`;

/**
 * The editor's page as it is exported for phones, in a browser. The app's side of the bridge runs in
 * this process on a real workspace; only the web view between them is a stand-in.
 */
export class PhoneEditor {
  readonly editor = new SharedEditor(
    (id) => this.workspace.notes.open(id),
    (message) => this.inject(JSON.stringify(message)),
  );
  private injected = Promise.resolve();

  private readonly bridge = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  private pageFile = '';

  private constructor(readonly workspace: Awaited<ReturnType<typeof openWorkspace>>) {}

  static async start(open: (url: string) => Promise<unknown>, bundle: string) {
    const ports = createTestPorts();
    const device = await DeviceSettings.open(ports);
    const phone = new PhoneEditor(
      await openWorkspace(ports, device, { userId: null, token: () => null }),
    );
    phone.bridge.on('connection', (page) =>
      page.on('message', (json) => phone.onMessage(page, JSON.parse(`${json}`))),
    );
    await once(phone.bridge, 'listening');
    const { port } = phone.bridge.address();
    const name = readdirSync(bundle).find((name) => name.endsWith('.html'))!;
    const html = readFileSync(join(bundle, name), 'utf8');
    phone.pageFile = join(bundle, `${port}.htm`);
    writeFileSync(
      phone.pageFile,
      html.replace('<head>', () => `<head><meta charset="utf-8">${webViewScript(port)}`),
    );
    await open(pathToFileURL(phone.pageFile).href);
    return phone;
  }

  close() {
    this.bridge.close();
    rmSync(this.pageFile);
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

  private onMessage(page, { type, data }) {
    if (type === 'delivered') page.emit('delivered');
    if (type === '$$native_action') setTimeout(() => this.editor.receive(data.args[0]), bridgeMs);
  }

  private inject(json: string) {
    const arrival = new Promise((resolve) => setTimeout(resolve, bridgeMs));
    this.injected = Promise.all([this.injected, arrival]).then(async () => {
      // A message for a page that is being reloaded or closed is lost, as on a phone.
      for (const page of this.bridge.clients) {
        page.setMaxListeners(0).send(json);
        await Promise.race([once(page, 'delivered'), once(page, 'close')]);
      }
    });
  }
}
