// STARTER(billing)
export default async function seed() {}
