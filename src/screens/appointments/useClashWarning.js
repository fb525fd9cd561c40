import { useState } from 'react';

/**
 * `attempt(save)` runs a mutation that places a visit, and gives the saved visit.
 * On a clash it sets `warning`, for a ClashSheet, and calls `save` again with
 * the user's choice, `{acceptClashes, skipDates}`. It gives undefined if they back out.
 */
export default function useClashWarning() {
  const [warning, setWarning] = useState(null);

  async function ask(reasons, { skipDates }) {
    const choice = await new Promise(onChoose =>
      setWarning({ reasons, skipDates, onChoose }),
    );
    setWarning(null);
    return choice;
  }

  async function attempt(save, choice = { skipDates: [] }) {
    try {
      return await save(choice).unwrap();
    } catch (failure) {
      if (failure.code !== 'booking_clash') {
        throw failure;
      }
      const next = await ask(failure.details.reasons, choice);
      return next && attempt(save, next);
    }
  }

  return { attempt, warning };
}
