/**
 * Calls `begin` at each sign-in and practice switch, and what it returned when
 * that ends. Returns what stops watching.
 */
export default function watchSignIn(state, begin) {
  let memberId;
  let cleanUp;

  function follow(session) {
    if (session.member?.id === memberId) {
      return;
    }
    memberId = session.member?.id;
    if (typeof cleanUp === 'function') {
      cleanUp();
    }
    cleanUp = memberId && begin(session);
  }

  follow(state.get());
  const unsubscribe = state.subscribe(follow);

  return () => {
    unsubscribe();
    follow({ member: null });
  };
}
