import { createCaller } from '../../dev/testing/caller';
import * as practice from '../../dev/testing/practice';
import * as records from '../../dev/testing/records';

const { TEST_API_URLS, JEST_WORKER_ID } = process.env;

if (!TEST_API_URLS) {
  throw new Error('These tests need the API. Run `npm test -- <path>`.');
}

/** Each Jest worker has an API, a database and a server clock to itself. */
export const apiUrl = TEST_API_URLS.split(' ')[JEST_WORKER_ID - 1];

/** Calls that API with no sign-in, as for `/dev/mail.json`. */
export const server = createCaller(apiUrl);

export const createPractice = details =>
  practice.createPractice(apiUrl, details);
export const createClinic = details => records.createClinic(apiUrl, details);
