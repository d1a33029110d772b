// A handler that keeps its identity and runs its newest version, so that a tap renders only the keys whose words changed.
import { useCallback, useLayoutEffect, useRef } from 'react';

export function useSteadyHandler<Input>(handler: (input: Input) => void): (input: Input) => void {
  const newest = useRef(handler);
  useLayoutEffect(() => {
    newest.current = handler;
  });
  return useCallback((input) => newest.current(input), []);
}
