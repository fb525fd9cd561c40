/**
 * Calls the API over HTTP with fixed headers. Each method takes a path and a
 * body (JSON, or a Buffer of bytes) and gives `{status, body, headers}`.
 */
export function createCaller(baseUrl, headers = {}) {
  async function call(method, path, body) {
    const isBytes = Buffer.isBuffer(body);
    const contentType = isBytes
      ? 'application/octet-stream'
      : 'application/json';
    const response = await fetch(baseUrl + path, {
      method,
      headers:
        body === undefined
          ? headers
          : { ...headers, 'Content-Type': contentType },
      body: isBytes ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  }

  return {
    call,
    get: path => call('GET', path),
    post: (path, body) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path, body) => call('DELETE', path, body),
  };
}

/** The body of a call that has to succeed. */
export async function bodyOf(call) {
  const { status, body } = await call;
  if (status >= 400) {
    throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
