// STARTER(messages)
export default async function seed() {}
