// The package's one command. With no arguments it serves.
import { backup, restore } from './cli/backup';
import { releaseNumberCommand } from './cli/releaseNumber';
import { serve } from './cli/serve';
import { errorCode, isOutage } from './db/database';
import { OperatorError, rootCause } from './errors';

interface Command {
  operands: string[];
  summary: string;
  run(...operands: string[]): Promise<void>;
}

const COMMANDS: Record<string, Command> = {
  serve: { operands: [], summary: 'Serve the API and the web app (the default)', run: serve },
  'release-number': {
    operands: ['PHONE'],
    summary: 'Free a number that the wrong person registered',
    run: releaseNumberCommand,
  },
  backup: { operands: ['FILE'], summary: 'Write the database to a file', run: backup },
  restore: { operands: ['FILE'], summary: 'Fill a new database from a backup', run: restore },
};

const usage = (): string =>
  Object.entries(COMMANDS)
    .map(([name, { operands, summary }]) => `  ${[name, ...operands].join(' ').padEnd(24)}${summary}`)
    .join('\n');

const [name = 'serve', ...operands] = process.argv.slice(2);
try {
  if (name === '--help') console.log(`Commands:\n${usage()}`);
  else if (COMMANDS[name]?.operands?.length === operands.length) await COMMANDS[name].run(...operands);
  else throw new OperatorError(`Use one of these commands:\n${usage()}`);
} catch (error) {
  if (error instanceof OperatorError) console.error(error.message);
  else if (isOutage(error)) console.error(`Cannot reach the database at DATABASE_URL. ${rootCause(error)}`);
  // A code means that the system or PostgreSQL refused, as over a missing folder or a wrong password.
  else console.error(errorCode(error) ? String(rootCause(error)) : rootCause(error));
  process.exit(1);
}
