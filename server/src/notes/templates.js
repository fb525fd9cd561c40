// STARTER(notes)
export async function addStarterTemplates() {}
