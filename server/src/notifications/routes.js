// STARTER(notify)
export default async function routes() {}
