import type { FastifyBaseLogger } from 'fastify';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Announcement } from './LiveHub';

interface RelayListener {
  onAnnouncement(announcement: Announcement): void;
  /** Announcements of other instances may have been missed while the connection was down. */
  onReconnect(): void;
}

const channel = 'notebook_live';
// A notification holds under 8,000 bytes.
const usersPerNotification = 100;
const largestBacklog = 10_000;
const retryMs = 500;
const probeMs = 20_000;

/**
 * Carries announcements between instances by LISTEN and NOTIFY. They are sent after the commit,
 * many at once: a NOTIFY inside a transaction makes all such commits take turns at the disk.
 */
export class PostgresRelay {
  private readonly instance = randomUUID();
  private client: pg.Client | null = null;
  private backlog: string[] = [];
  private sending: Promise<void> | null = null;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly connectionString: string,
    private readonly log: FastifyBaseLogger,
    private readonly listener: RelayListener,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.connectionString,
      application_name: channel,
      connectionTimeoutMillis: 8000,
      query_timeout: 8000,
    });
    client.on('error', () => this.lose(client));
    client.on('notification', ({ payload }) => this.receive(payload));
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.closed) return client.end();
    this.client = client;
    // A connection that a firewall dropped looks like a quiet one until something is sent.
    this.timer = setInterval(() => this.flush(), probeMs);
  }

  send({ userIds, signal }: Announcement): void {
    for (let start = 0; start < userIds.length; start += usersPerNotification) {
      if (this.backlog.length >= largestBacklog) break;
      const some = userIds.slice(start, start + usersPerNotification);
      this.backlog.push(JSON.stringify({ from: this.instance, userIds: some, signal }));
    }
    this.flush();
  }

  async close(): Promise<void> {
    this.closed = true;
    while (this.sending) await this.sending;
    clearTimeout(this.timer);
    await this.client?.end();
  }

  private flush(): void {
    const { client } = this;
    if (!client || this.sending) return;
    const payloads = this.backlog.splice(0);
    this.sending = client
      .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [channel, payloads])
      .catch(() => {
        this.backlog = payloads.concat(this.backlog);
        this.lose(client);
      })
      .then(() => {
        this.sending = null;
        if (this.backlog.length > 0) this.flush();
      });
  }

  private receive(payload = ''): void {
    try {
      const { from, ...announcement } = JSON.parse(payload);
      if (from !== this.instance) this.listener.onAnnouncement(announcement);
    } catch {
      this.log.warn('Ignored a live update that no instance sent');
    }
  }

  private lose(client: pg.Client): void {
    if (client !== this.client) return;
    this.log.warn('Lost the connection that carries live updates; reconnecting');
    this.client = null;
    clearInterval(this.timer);
    void client.end();
    this.reconnectSoon();
  }

  private reconnectSoon(): void {
    if (this.closed) return;
    this.timer = setTimeout(async () => {
      try {
        await this.connect();
        this.flush();
        this.listener.onReconnect();
      } catch {
        this.reconnectSoon();
      }
    }, retryMs);
  }
}
