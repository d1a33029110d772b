// Sends a letter by the operator's SMTP server or, with none, keeps it as an .eml file.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { hashOf } from '../secrets';
import type { Letter } from './letters';

// The app gives up on a request after ten seconds.
const SMTP_TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 8000 };

const folderOf = ({ dataDir }: Config): string => join(dataDir, 'mail');

/** The end of a file's name, by which one recipient's mail is found. */
const endingFor = (to: string): string => `-${hashOf(to).slice(0, 12)}.eml`;

export async function sendMail(config: Config, to: string, letter: Letter): Promise<void> {
  const from = config.mailFrom ?? `Carryover <no-reply@${new URL(config.publicUrl).hostname}>`;
  const message = { from, to, subject: letter.subject, text: letter.text };
  if (config.smtpUrl) {
    await createTransport({ url: config.smtpUrl, ...SMTP_TIMEOUTS }).sendMail(message);
    return;
  }
  const composed = await createTransport({ streamTransport: true, newline: 'windows' }).sendMail(message);
  const folder = folderOf(config);
  const file = join(folder, `${Date.now()}-${randomUUID().slice(0, 8)}${endingFor(to)}`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(`${file}.part`, composed.message, { mode: 0o600 });
  await rename(`${file}.part`, file);
  console.log(`Mail is not set up. "${letter.subject}" is in ${file}\n  ${letter.link}`);
}

export async function removeSavedMail(config: Config, to: string): Promise<void> {
  const folder = folderOf(config);
  const names = existsSync(folder) ? await readdir(folder) : [];
  for (const name of names.filter((each) => each.endsWith(endingFor(to))))
    await rm(join(folder, name), { force: true });
}
