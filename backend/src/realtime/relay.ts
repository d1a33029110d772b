// Passes the bus's news between servers on one PostgreSQL, by LISTEN and NOTIFY.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionOptions } from '../db/postgres';
import type { Log } from '../log';
import type { Bus, News } from './bus';

const CHANNEL = 'carryover';
const RETRY_MS = 500;
/** One NOTIFY carries all the news of this long, which bounds its cost under load. */
const GATHER_MS = 10;
/** PostgreSQL's limit is 8,000. */
const PAYLOAD_BYTES = 7900;
const MAX_UNSENT = 10_000;
const QUIET_CHECK_MS = 10_000;

/** JSON lists, each of the sender's id and as much news as fits. */
function packed(senderId: string, news: News[]): string[] {
  const payloads: string[][] = [];
  let bytes = Infinity;
  for (const item of news.map((each) => JSON.stringify(each))) {
    const size = Buffer.byteLength(item) + 1;
    if (bytes + size > PAYLOAD_BYTES) {
      payloads.push([]);
      bytes = 0;
    }
    payloads[payloads.length - 1].push(item);
    bytes += size;
  }
  return payloads.map((items) => `["${senderId}",${items.join()}]`);
}

/**
 * NOTIFY is sent after the commit rather than inside it, where it would make all commits take turns.
 * News can therefore be lost; the sweep makes up for that.
 */
export class Relay {
  private readonly id = randomUUID();
  private client: pg.Client | undefined;
  private unsent: News[] = [];
  private sending: Promise<void> | undefined;
  private closed = false;
  private readonly quietCheck = setInterval(() => this.query('select'), QUIET_CHECK_MS);

  constructor(
    private readonly url: string,
    private readonly bus: Bus,
    private readonly log: Log,
    private readonly onReconnect: () => void,
  ) {
    bus.on('outgoing', (news) => {
      if (this.unsent.length < MAX_UNSENT) this.unsent.push(news);
      this.flush();
    });
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ ...connectionOptions(this.url), query_timeout: QUIET_CHECK_MS });
    client.on('error', (err) => this.lose(client, err));
    client.on('notification', ({ payload = '' }) => {
      const [sender, ...news] = JSON.parse(payload) as [string, ...News[]];
      if (sender !== this.id) for (const item of news) this.bus.emit('news', item);
    });
    try {
      await client.connect();
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.closed) return client.end();
    this.client = client;
    this.flush();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.quietCheck);
    await this.sending;
    await this.client?.end();
  }

  private flush(): void {
    if (this.client && this.unsent.length > 0) this.sending ??= this.sendAll();
  }

  private async sendAll(): Promise<void> {
    while (this.client && this.unsent.length > 0) {
      const payloads = packed(this.id, this.unsent.splice(0));
      await this.query(`select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`, [payloads]);
      await sleep(GATHER_MS);
    }
    this.sending = undefined;
  }

  private async query(text: string, values?: unknown[]): Promise<void> {
    const { client } = this;
    await client?.query(text, values).catch((err) => this.lose(client, err));
  }

  private lose(client: pg.Client, err: unknown): void {
    if (this.client !== client) return;
    this.client = undefined;
    this.log.warn({ err }, 'Lost the connection that hears other servers');
    void client.end();
    void this.reconnect();
  }

  private async reconnect(): Promise<void> {
    while (!this.closed && !this.client) {
      await sleep(RETRY_MS);
      await this.connect().catch((err) => this.log.debug({ err }, 'The database is still unavailable'));
    }
    if (!this.closed) this.onReconnect();
  }
}
