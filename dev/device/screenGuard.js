export default function createScreenGuard() {
  let isProtected = false;

  return {
    async protect() {
      isProtected = true;
    },

    isProtected: () => isProtected,
  };
}
