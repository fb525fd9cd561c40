/** Its message is shown to the practitioner, so it holds no client data. */
export class ScribeFailure extends Error {}

/** The run must stop, but its job has not failed: it is gone, or another run will finish it. */
export class RunEnded extends Error {}
