import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { describeStorageError } from './wording';

interface QueryStatusProps {
  query: UseQueryResult;
  /** What is being loaded: "your projects". */
  subject: string;
}

/** A screen's body while its query is loading or has failed. */
export function QueryStatus({ query, subject }: QueryStatusProps) {
  if (!query.isError) return <LoadingState label={`Opening ${subject}`} />;
  return (
    <ScreenScrollView>
      <ErrorState
        title={`Couldn't open ${subject}`}
        message={describeStorageError(query.error)}
        onRetry={() => void query.refetch()}
      />
    </ScreenScrollView>
  );
}
