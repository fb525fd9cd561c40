export default function createShare() {
  const shared = [];

  return {
    async file(details) {
      shared.push(details);
    },
    shared,
  };
}
