import {
  isBadValue,
  isOutage,
  isStillReferenced,
  isTakenId,
} from '../database/failures.js';
import { ApiError, idTaken, invalid, notFound, tooLarge } from './errors.js';

function fieldsOf({ validation, validationContext }) {
  const fields = {};
  for (const { instancePath, message } of validation) {
    const path =
      instancePath.slice(1).replaceAll('/', '.') || validationContext;
    fields[path] ??= message;
  }
  return fields;
}

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return invalid(fieldsOf(error));
  }
  if (error.statusCode === 413) {
    return tooLarge('This is too large to send.');
  }
  if (error.statusCode < 500 || isBadValue(error)) {
    return new ApiError(400, 'invalid', 'This request could not be read.');
  }
  // Ids that the server or the web platform made were never claimed.
  if (isTakenId(error)) {
    return idTaken();
  }
  // A record that the request names was deleted after it had been checked.
  if (isStillReferenced(error)) {
    return notFound('record');
  }
  if (isOutage(error)) {
    return new ApiError(
      503,
      'unavailable',
      'Chicory is unavailable for a moment. Try again shortly.',
    );
  }
  return new ApiError(
    500,
    'internal',
    'Something went wrong on our side. Try again.',
  );
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) {
    request.log.error(
      { err: error, route: request.routeOptions.url },
      'A request failed',
    );
  }
  return reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message, ...details });
}
