// STARTER(notes)
export default async function routes() {}
