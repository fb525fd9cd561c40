// STARTER(lead)
export default async function routes() {}
