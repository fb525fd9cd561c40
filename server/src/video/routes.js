// STARTER(video)
export default async function routes() {}
