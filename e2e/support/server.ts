// Runs the built server as its own process, on a free loopback port and a throwaway database.
import { FROM_BUILD, type ServerProcess, spawnServer } from '../../backend/test/process';

export type TestServer = ServerProcess;

export const startServer = (settings: Record<string, string> = {}): Promise<TestServer> =>
  spawnServer(settings, FROM_BUILD);
