// `npm run -s settle -- FILE…`: prints each round file's money as one line of JSON.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { settleReport } from '@carryover/core/money/report';
import { parseRoundFile } from '@carryover/core/schemas/round';

async function settleFile(file: string): Promise<string> {
  // npm runs a script from the project's root, and notes where it was called from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  const parsed = parseRoundFile(JSON.parse(new TextDecoder().decode(bytes)));
  if ('card' in parsed) return JSON.stringify(settleReport(parsed.card));
  const { field, message } = parsed.error;
  throw new Error(field ? `${field}: ${message}` : message);
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s settle -- FILE…');
  process.exitCode = 1;
}
for (const file of files) {
  try {
    console.log(await settleFile(file));
  } catch (error) {
    const cause =
      error instanceof SyntaxError ? `not valid UTF-8 JSON (${error.message})` : (error as Error).message;
    console.error(`${file}: ${cause.replace(/\s+/g, ' ')}`);
    process.exitCode = 1;
  }
}
