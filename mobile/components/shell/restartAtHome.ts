// Starts the app afresh, for when the navigator itself has gone.
import { reloadAppAsync } from 'expo';

export const restartAtHome = (): void => void reloadAppAsync();
