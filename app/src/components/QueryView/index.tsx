import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wasAnswered } from '../../i18n/errorText';
import FailureState from '../FailureState';
import Notice from '../Notice';
import Skeleton from '../Skeleton';

interface StatusProps<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error' | 'isFetching' | 'refetch'>;
  /** The heights of the skeleton's cards. */
  skeleton?: readonly number[];
}

/**
 * What a query needs said. With no data: a skeleton, or the failure with a retry. With data whose
 * refresh failed: a retry to put above it. Otherwise nothing. In a virtualised list, put it in
 * `ListHeaderComponent`.
 */
export function QueryStatus<T>({
  query,
  skeleton,
}: StatusProps<T>): ReactElement | null {
  const { t } = useTranslation();
  const { data, error } = query;
  const retry = (): void => void query.refetch();
  if (data === undefined)
    return error ? (
      <FailureState error={error} onRetry={retry} retrying={query.isFetching} />
    ) : (
      <Skeleton heights={skeleton} />
    );
  // The offline strip already speaks for a server that did not answer.
  if (!wasAnswered(error)) return null;
  return (
    <Notice
      tone="bad"
      text={t('common.notRefreshed')}
      onRetry={retry}
      retrying={query.isFetching}
    />
  );
}

interface Props<T> extends StatusProps<T> {
  children: (data: T) => ReactNode;
}

/** A query's status, and its data whenever there is any. */
export default function QueryView<T>({
  children,
  ...status
}: Props<T>): ReactElement {
  const { data } = status.query;
  return (
    <>
      <QueryStatus {...status} />
      {data !== undefined && children(data)}
    </>
  );
}
