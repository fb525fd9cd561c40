// STARTER(billing)
export default async function routes() {}
