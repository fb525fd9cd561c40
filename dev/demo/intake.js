// STARTER(lead)
export default async function seed() {}
