// JSON logs. Errors may quote what they failed on, so they are scrubbed of tokens, phones and emails.
import { type DestinationStream, type Logger, pino } from 'pino';
import { rootCause } from './errors';

export type Log = Logger;

const EMAIL_TOKEN_OR_PHONE = /[^\s@]{1,64}@\S+|[\w-]{32,}|\+?\d[\d ().-]{5,}\d/g;

const scrubbed = (text: string): string => text.slice(0, 500).replace(EMAIL_TOKEN_OR_PHONE, '[hidden]');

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
