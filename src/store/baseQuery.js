import { Failure } from '../services/core/failures';

function toResult({ kind, message, code, status, fields, details }) {
  return { error: { kind, message, code, status, fields, details } };
}

async function read(request, { cache, isOffline, isFirstLoad }) {
  if (isOffline || isFirstLoad) {
    const data = await cache.answer(request, { isOffline });
    if (data) {
      return { data, meta: { needsRefresh: !isOffline } };
    }
  }
  try {
    return { data: await cache.fetch(request) };
  } catch (failure) {
    const data = failure.kind === 'offline' && (await cache.answer(request));
    if (data) {
      return { data };
    }
    throw failure;
  }
}

async function write(request, { http, isOffline }) {
  if (isOffline) {
    throw new Failure('offline');
  }
  return { data: (await http(request)).data };
}

/**
 * Runs an endpoint's axios request. A read that the cache can answer is drawn
 * from it first, and the store then asks the server.
 */
export default async function baseQuery(request, call) {
  const { cache, connection, http } = call.extra;
  const isOffline = !connection.state.get().online;
  const isFirstLoad = !call.getState().api.queries[call.queryCacheKey]?.data;

  try {
    return call.type === 'mutation'
      ? await write(request, { http, isOffline })
      : await read(request, { cache, isOffline, isFirstLoad });
  } catch (error) {
    if (error instanceof Failure) {
      return toResult(error);
    }
    throw error;
  }
}
