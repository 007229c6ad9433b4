import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type Log = Logger;

/** Drivers and gateways quote the data that they choked on, so an error's message is left out. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export const createLog = (
  level: LevelWithSilent,
  destination: DestinationStream = pino.destination({ sync: false })
): Log => pino({ level, base: null, serializers: { err: describeError } }, destination);
