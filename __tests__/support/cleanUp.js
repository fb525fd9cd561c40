const cleanUps = [];

export function afterThisTest(cleanUp) {
  cleanUps.push(cleanUp);
}

export async function runCleanUps() {
  while (cleanUps.length > 0) {
    await cleanUps.pop()();
  }
}
