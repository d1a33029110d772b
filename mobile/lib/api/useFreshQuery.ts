// Server data for a tab. A tab stays mounted, so its data is fetched again each time that it is shown.
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useFreshQuery<Data>(queryKey: QueryKey, queryFn: () => Promise<Data>): UseQueryResult<Data> {
  const query = useQuery({ queryKey, queryFn });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
