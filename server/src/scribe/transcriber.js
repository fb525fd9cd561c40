// STARTER(scribe)
export function createTranscriber() {}
