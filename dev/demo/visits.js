// STARTER(calendar)
export default async function seed() {}
