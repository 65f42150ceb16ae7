import ece from 'http_ece';
import { importJWK, jwtVerify } from 'jose';
import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { Agent as Dispatcher } from 'undici';
import { notify } from '../notify';
import { BrowserCourier } from '../sending/BrowserCourier';
import { PhoneCourier } from '../sending/PhoneCourier';

/**
 * Stands in for the browsers' push services and for Expo's. Its couriers open every connection to
 * this loopback port, whatever host is named, so nothing is looked up or leaves the machine.
 */
export async function startPushServices() {
  const devices = new Map<string, any>();
  const tickets = new Map<string, any>();
  const notRegistered = { status: 'error', message: '', details: { error: 'DeviceNotRegistered' } };

  function answerAsExpo(path: string, body: any) {
    if (path.endsWith('/getReceipts')) {
      const receipt = (id) => [id, tickets.get(id).uninstalled ? notRegistered : { status: 'ok' }];
      return Object.fromEntries(body.ids.map(receipt));
    }
    return body.map((message) => {
      const id = randomUUID();
      tickets.set(id, devices.get(message.to));
      devices.get(message.to).inbox.push(message);
      return { status: 'ok', id };
    });
  }

  async function senderOf({ authorization, host }: any) {
    const [, token, key] = /^vapid t=(.+), k=(.+)$/.exec(authorization)!;
    const part = (from: number) =>
      Buffer.from(key, 'base64url').toString('base64url', from, from + 32);
    const publicKey = await importJWK(
      { kty: 'EC', crv: 'P-256', x: part(1), y: part(33) },
      'ES256',
    );
    await jwtVerify(token, publicKey, { audience: `https://${host}` });
    return key;
  }

  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    if (request.headers.host === 'exp.host') {
      return response.end(
        JSON.stringify({ data: answerAsExpo(request.url!, JSON.parse(`${body}`)) }),
      );
    }
    const device = devices.get(`https://${request.headers.host}${request.url}`);
    device.requests++;
    device.signedBy = await senderOf(request.headers);
    if (device.status === 201) device.inbox.push(device.open(body));
    response.writeHead(device.status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dial = () => connect((server.address() as any).port, '127.0.0.1');
  const agent = Object.assign(new Agent(), { createConnection: dial });
  const dispatcher = new Dispatcher({
    connect(_, connected) {
      const socket = dial().once('connect', () => connected(null, socket));
    },
  });

  function addDevice<T>(address: string, fields: T) {
    const inbox: any[] = [];
    const device = { ...fields, inbox, take: () => inbox.splice(0) };
    devices.set(address, device);
    return device;
  }

  return {
    /** One round of what a running server does by itself. */
    notify: (context) =>
      notify(context, {
        browser: new BrowserCourier(context, agent),
        phone: new PhoneCourier(context, dispatcher),
      }),

    addBrowser() {
      const endpoint = `https://fcm.googleapis.com/fcm/send/${randomUUID()}`;
      const privateKey = createECDH('prime256v1');
      const keys = {
        p256dh: privateKey.generateKeys('base64url'),
        auth: randomBytes(16).toString('base64url'),
      };
      const open = (body: Buffer) =>
        JSON.parse(ece.decrypt(body, { version: 'aes128gcm', privateKey, authSecret: keys.auth }));
      const json = { endpoint, expirationTime: null, keys };
      return addDevice(endpoint, { json, open, status: 201, requests: 0, signedBy: '' });
    },

    addPhone() {
      const token = `ExponentPushToken[${randomUUID()}]`;
      return addDevice(token, { token, uninstalled: false });
    },

    async close() {
      await dispatcher.destroy();
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
