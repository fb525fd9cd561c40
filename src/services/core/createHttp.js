import axios from 'axios';
import { failureOf } from './failures';

const TIMEOUT_MS = 15_000;

/** The app's one axios instance. A request that fails rejects with a Failure. */
export default function createHttp(apiUrl) {
  const http = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS });

  http.interceptors.response.use(undefined, error => {
    throw axios.isAxiosError(error) ? failureOf(error) : error;
  });

  return http;
}
