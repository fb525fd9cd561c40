import axios from 'axios';
import { ScribeFailure } from './failure.js';

/** A model on a busy CPU can take longer than the five minutes that fetch allows. */
const TIMEOUT_MS = 20 * 60 * 1000;

function describeFailure({ code, response }) {
  if (response) {
    return `answered with an error (${response.status})`;
  }
  return code === 'ECONNABORTED'
    ? 'took too long to answer'
    : 'could not be reached';
}

/** A self-hosted server with OpenAI-style routes. Its `url` may end in /v1 or not. */
export function createModelServer({ name, url, apiKey }) {
  const http = axios.create({
    baseURL: url.replace(/(\/v1)?\/*$/, '/v1'),
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    timeout: TIMEOUT_MS,
    // A visit goes to the given address and nowhere else.
    proxy: false,
    maxRedirects: 0,
  });

  return {
    async post(path, body, { replySchema, signal }) {
      // axios errors hold the request, so none is passed on, even as a cause.
      const response = await http.post(path, body, { signal }).catch(error => {
        throw new ScribeFailure(`The ${name} ${describeFailure(error)}.`);
      });
      const reply = replySchema.safeParse(response.data);
      if (!reply.success) {
        throw new ScribeFailure(
          `The ${name} sent a reply that could not be used.`,
        );
      }
      return reply.data;
    },
  };
}
