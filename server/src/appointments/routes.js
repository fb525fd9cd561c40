// STARTER(calendar)
export default async function routes() {}
