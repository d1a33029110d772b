// Reads what the server has mailed: from its .eml folder, or as a real SMTP server on loopback.
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  link: string;
  token: string | null;
}

async function parse(source: Buffer | NodeJS.ReadableStream): Promise<Mail> {
  const { to, subject, text } = await simpleParser(source);
  const [link] = text.match(/https?:\S+/);
  return { to: to.text, subject, link, token: new URL(link).searchParams.get('token') };
}

export async function mailIn(dataDir: string, to: string): Promise<Mail[]> {
  const folder = join(dataDir, 'mail');
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.eml')) : [];
  const all = await Promise.all(names.sort().map((name) => parse(readFileSync(join(folder, name)))));
  return all.filter((mail) => mail.to === to);
}

/** Does something that sends mail to the address, and waits for that mail. */
export async function mailAfter(dataDir: string, to: string, act: () => Promise<unknown>): Promise<Mail> {
  const before = (await mailIn(dataDir, to)).length;
  await act();
  for (let tries = 0; tries < 600; tries++) {
    const mail = (await mailIn(dataDir, to))[before];
    if (mail) return mail;
    await sleep(50);
  }
  throw new Error(`No mail came for ${to}`);
}

export async function startSmtpServer() {
  const received: (Mail & { recipients: string[] })[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      username === 'club' && password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong')),
    async onData(stream, { envelope }, done) {
      received.push({ ...(await parse(stream)), recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://club:p%40ss@127.0.0.1:${port}`,
    received,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
