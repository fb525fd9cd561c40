// STARTER(notify)
export async function notifyMembers() {}
