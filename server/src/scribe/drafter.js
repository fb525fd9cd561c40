// STARTER(scribe)
export function createDrafter() {}
