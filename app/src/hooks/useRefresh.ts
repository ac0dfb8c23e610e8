import { useNavigation } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Refresh } from '../components/Page/useScrollProps';
import { ME_KEY, queryClient } from '../services/queryClient';

interface Refetchable {
  isEnabled: boolean;
  refetch: (options: RefetchOptions) => Promise<unknown>;
}

/** A read already in flight is joined, not repeated. */
const JOIN = { cancelRefetch: false };

/**
 * Refetches a screen's queries, and the account with them, whenever the screen comes back into
 * view. Give the result to `<Page refresh>` or `useScrollProps` for pull to refresh.
 */
export function useRefresh(...queries: Refetchable[]): Refresh {
  const navigation = useNavigation();
  const [refreshing, setRefreshing] = useState(false);
  const refetch = (): Promise<unknown> =>
    Promise.all([
      queryClient.refetchQueries({ queryKey: ME_KEY }, JOIN),
      ...queries
        .filter(query => query.isEnabled)
        .map(query => query.refetch(JOIN)),
    ]);

  const onFocus = useEffectEvent(() => void refetch());
  useEffect(
    () => navigation.addListener('focus', () => onFocus()),
    [navigation],
  );

  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
