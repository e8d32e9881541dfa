import { useRef, useState } from 'react';

type AsyncAction<Arguments extends unknown[]> = {
  runAction: (...actionArguments: Arguments) => void;
  isRunning: boolean;
};

/** Runs at most one call of `action` at a time, so that a double tap has the effect of one tap. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // The state alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...actionArguments)
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning };
}
