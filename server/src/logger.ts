import {destination, pino, type DestinationStream, type Logger} from 'pino';

type LoggedError = Error & {code?: string; responseCode?: number};

/** Omits the message: PostgreSQL and SMTP servers quote addresses and other user data in it. */
const serializeError = (error: LoggedError): object => ({
  name: error.name,
  code: error.code,
  responseCode: error.responseCode,
  stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
  cause: error.cause ? serializeError(error.cause as LoggedError) : undefined,
});

/** Batches lines, which saves a system call per request. pino flushes the rest at exit. */
const createBufferedStdout = (): DestinationStream =>
  destination({sync: false, minLength: 4096, periodicFlush: 200});

export const createLogger = (stream = createBufferedStdout()): Logger =>
  pino({serializers: {error: serializeError}}, stream);
