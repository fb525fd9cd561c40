import { useEffect } from 'react';

let editedCount = 0;

/** Whether any open form holds changes that are not saved. */
export const hasEditedForm = () => editedCount > 0;

export function useCountAsEdited(isEdited) {
  useEffect(() => {
    if (isEdited) {
      editedCount += 1;
      return () => {
        editedCount -= 1;
      };
    }
  }, [isEdited]);
}
