// JSON logs. Errors may quote what they failed on, so they are scrubbed of tokens, phones and emails.
import { type DestinationStream, type Logger, pino } from 'pino';
import { rootCause } from './errors';

export type Log = Logger;

/** Emails, tokens, then phones: run first, the phone pattern would take the digits that start a token. */
const SECRETS = [/[^\s@]{1,64}@\S+/g, /[\w-]{32,}/g, /\+?\d[\d ().-]{5,}\d/g];

const scrubbed = (text: string): string =>
  SECRETS.reduce((rest, secret) => rest.replace(secret, '[hidden]'), text).slice(0, 500);

function describeError(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { message: scrubbed(String(cause)) };
  return {
    type: cause.name,
    code: 'code' in cause ? cause.code : undefined,
    message: scrubbed(cause.message),
    stack: cause.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

/** Log a failure as `log.error({ err }, 'What failed')`. */
export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino({ level, base: undefined, serializers: { err: describeError } }, destination);
