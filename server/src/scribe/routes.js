// STARTER(scribe)
export default async function routes() {}
