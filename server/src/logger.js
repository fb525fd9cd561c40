import pino from 'pino';

/**
 * An error's message can quote a query's parameters or an email address, so
 * only its type, code and stack frames are kept.
 */
export function describeError(error) {
  const stack = error.stack ?? '';
  const afterMessage = stack.slice(
    stack.indexOf(error.message) + String(error.message).length,
  );
  return {
    type: error.constructor.name,
    code: error.code ?? error.cause?.code,
    frames:
      afterMessage.match(/(?<=^ {4}at ).*(\.[cm]?js|node:\S+):\d+:\d+\)?$/gm) ??
      [],
  };
}

export function createLogger(level, destination) {
  return pino(
    {
      level,
      serializers: {
        err: describeError,
        req: () => undefined,
        res: () => undefined,
      },
      hooks: {
        // Fastify and pino both use an error's own message as the line's text.
        logMethod([details, ...rest], write) {
          const err = details instanceof Error ? details : details?.err;
          if (err && (rest[0] === undefined || rest[0] === err.message)) {
            return write.call(this, { err }, 'An error occurred');
          }
          return write.call(this, details, ...rest);
        },
      },
    },
    destination,
  );
}
