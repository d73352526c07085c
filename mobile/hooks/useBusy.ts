import { useRef, useState } from 'react';

/** Runs an action one at a time: while the promise that it returned is pending, calls are dropped. */
export function useBusy(action: (() => unknown) | undefined): [boolean, () => void] {
  // A second tap can arrive before the state has reached the screen.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(): void {
    if (running.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [busy, run];
}
