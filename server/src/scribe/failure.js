/** Its message is shown to the practitioner, so it holds no client data. */
export class ScribeFailure extends Error {}
