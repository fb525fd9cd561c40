// STARTER(scribe)
export function createSampleTranscriber() {}
export function createSampleDrafter() {}
