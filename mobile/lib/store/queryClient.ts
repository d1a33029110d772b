// The cache of server data other than rounds.
import { QueryClient } from '@tanstack/react-query';

// A failure is shown at once with its own retry, whatever the browser believes about the network.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
