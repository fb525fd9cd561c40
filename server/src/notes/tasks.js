// STARTER(notes)
export async function openNoteTask() {}
