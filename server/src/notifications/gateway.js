import axios from 'axios';

const TIMEOUT_MS = 10_000;

/** Posts pushes or texts to the gateway at `url`. A retry repeats the `key`. */
export function createGateway({ url, apiKey }) {
  const authorization = apiKey && { Authorization: `Bearer ${apiKey}` };
  return {
    async send(key, message) {
      await axios.post(url, message, {
        headers: { ...authorization, 'Idempotency-Key': key },
        timeout: TIMEOUT_MS,
        maxRedirects: 0,
      });
    },
  };
}
