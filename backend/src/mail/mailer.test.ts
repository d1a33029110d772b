import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { unusedPhone } from '../../test/accounts';
import { mailAfter, startSmtpServer } from '../../test/mail';
import { createRound } from '../../test/rounds';
import { startTestServer } from '../../test/server';

test('with SMTP_URL, mail goes to that server, with links from PUBLIC_URL whatever the Host header says', async () => {
  const smtp = await startSmtpServer();
  const server = await startTestServer({
    env: { SMTP_URL: smtp.url, PUBLIC_URL: 'https://golf.example.com/' },
  });
  onTestFinished(() => server.close().then(smtp.close));
  const ana = await server.signUp('Ana');
  const headers = { host: 'other.example', 'content-type': 'application/json' };
  request(`${server.url}/auth/forgot`, { method: 'POST', headers }, (reply) => reply.resume()).end(
    JSON.stringify({ email: ana.email }),
  );

  await expect.poll(() => smtp.received, { timeout: 30_000 }).toHaveLength(1);
  const [mail] = smtp.received;
  expect(mail.recipients).toEqual([ana.email]);
  expect(mail.link).toBe(`https://golf.example.com/reset-password?token=${mail.token}`);
  expect((await ana.post('/auth/reset', { token: mail.token, password: 'a brand new one' })).status).toBe(
    200,
  );
  expect((await ana.get('/config')).body.mailConfigured).toBe(true);
  expect(existsSync(join(server.dataDir, 'mail'))).toBe(false);
});

test('a claim says so when the mail server refuses', async () => {
  const smtp = await startSmtpServer();
  const server = await startTestServer({ env: { SMTP_URL: smtp.url.replace('club', 'stranger') } });
  onTestFinished(() => server.close().then(smtp.close));
  const ana = await server.signUp('Ana');
  const phone = unusedPhone();
  await createRound(ana, [ana, { name: 'Sam', phone }]);
  const sam = await server.signUp('Sam', { phone });
  const reply = await sam.post('/auth/claim', { addedByPhone: ana.phone });
  expect(reply).toMatchObject({ status: 502, body: { error: { key: 'mail.failed' } } });
});

test('without SMTP_URL, mail is an .eml file and its link is printed, but not logged', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const ana = await server.signUp('Ana');
  const mail = await mailAfter(server.dataDir, ana.email, () =>
    ana.post('/auth/forgot', { email: ana.email }),
  );
  await expect.poll(() => printed.mock.calls.join()).toContain(mail.link);
  expect(server.logLines.join()).not.toContain(mail.token);
  expect((await ana.get('/config')).body.mailConfigured).toBe(false);
});
