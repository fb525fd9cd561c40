const KIND_BY_STATUS = {
  400: 'invalid',
  401: 'signedOut',
  403: 'forbidden',
  404: 'notFound',
  409: 'stale',
  413: 'tooLarge',
  415: 'invalid',
  422: 'refused',
  429: 'rateLimited',
  502: 'offline',
  503: 'offline',
  504: 'offline',
};

const MESSAGES = {
  offline: 'You are offline, or the server is not answering. Try again soon.',
  invalid: 'Check what you entered and try again.',
  signedOut: 'Your sign-in has ended. Sign in again.',
  forbidden: 'Your role does not allow this.',
  notFound: 'This is no longer available.',
  stale: 'Updated elsewhere',
  tooLarge: 'That is too large to send.',
  refused: 'That cannot be done right now.',
  rateLimited: 'Too many attempts. Wait a moment and try again.',
  storage: 'This phone could not save that. Is its storage full?',
  server: 'Something went wrong on our side. Try again.',
};

const WORDED_HERE = ['offline', 'stale', 'server'];
const TEMPORARY = ['offline', 'signedOut', 'rateLimited', 'server'];

/** Why a call to the API, or a write to the vault, failed. Its `message` is fit to show. */
export class Failure extends Error {
  constructor(kind, { status, details, request } = {}) {
    const serverMessage = WORDED_HERE.includes(kind) ? null : details?.message;
    super(serverMessage ?? MESSAGES[kind]);
    this.kind = kind;
    this.status = status;
    this.code = details?.code;
    this.fields = details?.fields;
    this.details = details;
    this.request = request;
  }
}

export function failureOf({ response, config: request }) {
  if (!response?.status) {
    return new Failure('offline', { request });
  }
  const { status, data: details } = response;
  const kind = KIND_BY_STATUS[status] ?? 'server';
  return new Failure(kind, { status, details, request });
}

/** Whether the same request may succeed later, so its work should be kept. */
export function isTemporary(failure) {
  return TEMPORARY.includes(failure.kind);
}

/** Ends background work that will be tried again. A bug still surfaces. */
export function tolerateFailure(error) {
  if (!(error instanceof Failure)) {
    throw error;
  }
}
