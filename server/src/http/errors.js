/** A refusal whose message the app can show as it stands. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** `fields` maps each field's path, such as `lines.0.qty`, to what is wrong. */
export const invalid = fields =>
  new ApiError(400, 'invalid', Object.values(fields)[0], { fields });

export const unauthorized = (message = 'Sign in again to continue.') =>
  new ApiError(401, 'unauthorized', message);

export const forbidden = (message = 'Your role does not allow this.') =>
  new ApiError(403, 'forbidden', message);

/** Also for what exists outside the actor's scope, so the two look the same. */
export const notFound = thing =>
  new ApiError(404, 'not_found', `This ${thing} could not be found.`);

export const stale = () => new ApiError(409, 'stale', 'Updated elsewhere');

export const tooLarge = message => new ApiError(413, 'too_large', message);

export const refused = (code, message, details) =>
  new ApiError(422, code, message, details);

export const idTaken = () =>
  refused(
    'id_taken',
    'This was already saved with other details. Open it to make changes.',
  );

export const notSetUp = feature =>
  refused('not_set_up', `${feature} is not set up for your practice.`);

export const tooMany = message => new ApiError(429, 'too_many', message);

/** Call it on a row read `for update`, so that nothing slips in afterwards. */
export function requireVersion(record, version) {
  if (record.version !== version) {
    throw stale();
  }
}
