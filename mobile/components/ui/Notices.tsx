import { useEffect, useId, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { ConfirmOutlet } from './confirm';
import { ToastOutlet } from './Toast';

const layers = createStore<string[]>(() => []);

/** Toasts and questions. A dialog covers the app, so each has its own, and the topmost draws. */
export function Notices(): ReactNode {
  const id = useId();
  const isTopmost = useStore(layers, (ids) => ids.at(-1) === id);

  useEffect(() => {
    layers.setState((ids) => [...ids, id], true);
    return () => layers.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);

  if (!isTopmost) return null;
  return (
    <>
      <ConfirmOutlet />
      <ToastOutlet />
    </>
  );
}
