import { useCallback, useEffect, useState } from 'react';

export type QueryResult<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined }
  | { status: 'ready'; data: Data };

/**
 * Runs a local database query whenever the memoized `runQuery` changes.
 * The result of an earlier `runQuery` is never returned for a later one.
 */
export function useQuery<Data>(
  runQuery: () => Promise<Data>,
): QueryResult<Data> & { retryQuery: () => void } {
  const [attemptCount, setAttemptCount] = useState(0);
  const [settled, setSettled] = useState<{
    runQuery: () => Promise<Data>;
    result: QueryResult<Data>;
  }>();

  useEffect(() => {
    let isCurrent = true;
    const settleQuery = (result: QueryResult<Data>) => {
      if (isCurrent) {
        setSettled({ runQuery, result });
      }
    };
    runQuery().then(
      data => settleQuery({ status: 'ready', data }),
      (error: unknown) => {
        console.warn('Query failed', error);
        settleQuery({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [runQuery, attemptCount]);

  const retryQuery = useCallback(() => setAttemptCount(count => count + 1), []);
  return settled?.runQuery === runQuery
    ? { ...settled.result, retryQuery }
    : { status: 'loading', retryQuery };
}
