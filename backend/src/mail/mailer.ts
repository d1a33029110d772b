// Sends a letter by the operator's SMTP server or, with none, keeps it as an .eml file.
import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Letter } from './letters';

// The app gives up on a request after ten seconds.
const SMTP_TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 8000 };

export async function sendMail(config: Config, to: string, letter: Letter): Promise<void> {
  const from = config.mailFrom ?? `Carryover <no-reply@${new URL(config.publicUrl).hostname}>`;
  const message = { from, to, subject: letter.subject, text: letter.text };
  if (config.smtpUrl) {
    await createTransport({ url: config.smtpUrl, ...SMTP_TIMEOUTS }).sendMail(message);
    return;
  }
  const composed = await createTransport({ streamTransport: true, newline: 'windows' }).sendMail(message);
  const folder = join(config.dataDir, 'mail');
  const file = join(folder, `${Date.now()}-${randomUUID()}`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(`${file}.part`, composed.message, { mode: 0o600 });
  await rename(`${file}.part`, `${file}.eml`);
  console.log(`Mail is not set up. "${letter.subject}" is in ${file}.eml\n  ${letter.link}`);
}
