// STARTER(notes)
export default async function seed() {}
