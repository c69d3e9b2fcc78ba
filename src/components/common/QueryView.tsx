import type { ReactNode } from 'react';
import { useClock } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormats } from '@/i18n/formats';
import { toServerTime } from '@/services/serverClock';
import { AppText } from './AppText';
import { FailureNote } from './FailureNote';
import { Icon } from './Icon';
import { Grow, Inline } from './Layout';
import { PillButton } from './PillButton';
import { Spinner } from './Spinner';
import { useRetryAction } from './useRetryAction';

/** The part of a react-query result that the kit reads. */
export interface QueryLike<Data> {
  data: Data | undefined;
  error: unknown;
  /** On the device's clock; 0 for data that stands in until the first reply. */
  dataUpdatedAt: number;
  isFetching: boolean;
  isFetchNextPageError?: boolean;
  refetch: () => unknown;
}

/** When the data on screen was fetched. It shows only offline or after a failed refresh. */
export function StaleNote({ query }: { query: QueryLike<unknown> }) {
  const isOnline = useIsOnline();
  const refreshFailed = !!query.error && !query.isFetchNextPageError;
  const isStale = query.data !== undefined && query.dataUpdatedAt > 0 && (refreshFailed || !isOnline);
  return isStale ? <LastUpdated query={query} /> : null;
}

function LastUpdated({ query }: { query: QueryLike<unknown> }) {
  const action = useRetryAction(query.error, query.refetch);
  const format = useFormats();
  const text = useClock((now) => format.lastUpdated(toServerTime(query.dataUpdatedAt), now));
  return (
    <Inline>
      <Icon name="cloud-offline-outline" size={16} color="textSecond" />
      <Grow>
        <AppText variant="small" color="textSecond">
          {text}
        </AppText>
      </Grow>
      <PillButton kind="secondary" size="small" busy={query.isFetching} {...action} />
    </Inline>
  );
}

interface WaitingProps {
  query: QueryLike<unknown>;
  /** In the screen's own shape; a spinner by default. */
  skeleton?: ReactNode;
  offlineTitle?: string;
}

/** What stands in the place of data that has not come. */
export function AwaitedData({ query, skeleton = <Spinner />, offlineTitle }: WaitingProps) {
  if (!query.error || query.isFetching) return skeleton;
  return <FailureNote error={query.error} onRetry={query.refetch} offlineTitle={offlineTitle} />;
}

interface QueryViewProps<Data> extends WaitingProps {
  query: QueryLike<Data>;
  /** Shown for an empty array, or where `isEmpty` says so. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

const isEmptyArray = (data: unknown) => Array.isArray(data) && data.length === 0;

/** Loading, offline, error, empty or the data. Cached data always wins over an error. */
export function QueryView<Data>({
  empty,
  isEmpty = isEmptyArray,
  children,
  ...waiting
}: QueryViewProps<Data>) {
  const { data } = waiting.query;
  if (data === undefined) return <AwaitedData {...waiting} />;
  return (
    <>
      <StaleNote query={waiting.query} />
      {empty && isEmpty(data) ? empty : children(data)}
    </>
  );
}
