/** Pickers, viewers and the share sheet leave plain copies of what they handle. */
export default function createSweeper({ device: { files }, session }) {
  async function sweep() {
    const names = await files.list(files.temporary);
    // The system keeps files here too, and may not let all of them go.
    await Promise.allSettled(
      names.map(name => files.remove(`${files.temporary}/${name}`)),
    );
  }

  return {
    start() {
      sweep();
      return session.onSignOut(sweep);
    },
  };
}
