// STARTER(messages)
export default async function routes() {}
