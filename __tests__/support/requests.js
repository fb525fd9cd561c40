/** Fills with the query values of each request that the app sends to `url` from now on. */
export function recordRequests(app, url) {
  const sent = [];
  app.services.http.interceptors.request.use(request => {
    if (request.url === url) {
      sent.push(request.params);
    }
    return request;
  });
  return sent;
}
