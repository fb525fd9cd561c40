import { useCallback, useEffect, useState } from 'react';
import useServices from '../../hooks/useServices';

/** A local copy of a file on the server. Both fields are unset while it loads. */
export default function useDownload(apiPath, fileName, { fresh } = {}) {
  const { downloads, connection } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});
  const retry = useCallback(() => setAttempt(count => count + 1), []);

  useEffect(() => {
    let isWanted = true;
    const settle = result =>
      isWanted && setOutcome({ apiPath, attempt, ...result });
    downloads.fetch(apiPath, fileName, { fresh }).then(
      path => settle({ path }),
      error => settle({ error }),
    );
    return () => {
      isWanted = false;
    };
  }, [downloads, apiPath, fileName, fresh, attempt]);

  // A recycled list row must never show the file of the row it was before.
  const isCurrent = outcome.apiPath === apiPath && outcome.attempt === attempt;
  const { path, error } = isCurrent ? outcome : {};

  useEffect(
    () => (error ? connection.onReconnect(retry) : undefined),
    [connection, error, retry],
  );

  return { path, error, retry };
}
