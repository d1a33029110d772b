// The address that other phones can open, which need not be the one that this phone uses.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { accountsApi } from '@/lib/api/accounts';

const KEY = 'carryover.publicUrl';

/** Remembered, as the others on the tee may have a signal when the organizer has none. */
async function publicUrl(): Promise<string> {
  try {
    const { publicUrl: url } = await accountsApi.config();
    AsyncStorage.setItem(KEY, url).catch(() => undefined);
    return url;
  } catch (error) {
    return (await AsyncStorage.getItem(KEY)) ?? Promise.reject(error);
  }
}

export const usePublicUrl = (): UseQueryResult<string> =>
  useQuery({ queryKey: ['publicUrl'], queryFn: publicUrl, staleTime: 60_000 });
