import { useEffect, useRef } from 'react';

/**
 * A live update hands an open form its record's new version, so the server would
 * see no conflict. This tells whether that happened after editing began.
 */
export default function useUnseenChange(version, isEdited) {
  const seenVersion = useRef(version);

  useEffect(() => {
    if (!isEdited || seenVersion.current === null) {
      seenVersion.current = version;
    }
  }, [version, isEdited]);

  return {
    exists: () => ![null, version].includes(seenVersion.current),
    markSeen() {
      seenVersion.current = version;
    },
    /** After a conflict, which has told the user of a version still on its way. */
    markNextSeen() {
      seenVersion.current = null;
    },
  };
}
