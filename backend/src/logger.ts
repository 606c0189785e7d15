import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Omits other properties, where libraries attach request bodies, row values and connections. */
export function serializeError(error: Error): { type: string; message: string; stack: string } {
  const { type, message, stack } = pino.stdSerializers.err(error);
  return { type, message, stack };
}

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
