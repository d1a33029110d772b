// How the phone stands with the server.
import { useAppSelector } from '../store/useAppSelector';

export const useIsOffline = (): boolean => useAppSelector((state) => state.health.offline);
