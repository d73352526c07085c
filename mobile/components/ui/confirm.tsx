import { useEffect, useId, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { DialogBody, type DialogContent } from './DialogBody';
import { Overlay } from './Overlay';

interface Question extends Omit<DialogContent, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Asking {
  open: (Question & { settle(yes: boolean): void }) | null;
  outlets: string[];
}

const asking = createStore<Asking>(() => ({ open: null, outlets: [] }));

function answer(yes: boolean): void {
  asking.getState().open?.settle(yes);
  asking.setState({ open: null });
}

export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((settle) => asking.setState({ open: { ...question, settle } }));
}

export function withdrawQuestion(): void {
  answer(false);
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    icon: 'create-outline',
    title: 'Discard what you entered?',
    message: 'It has not been saved.',
    cancelLabel: 'Keep editing',
    confirmLabel: 'Discard',
    danger: true,
  });
}

/**
 * Where questions are drawn. iOS shows a second modal only from inside the first, so each dialog
 * has an outlet of its own, and the newest outlet draws.
 */
export function ConfirmOutlet(): ReactNode {
  const id = useId();
  const question = useStore(asking, ({ open, outlets }) => (outlets.at(-1) === id ? open : null));

  useEffect(() => {
    asking.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () =>
      asking.setState(({ outlets }) => ({ outlets: outlets.filter((other) => other !== id) }));
  }, [id]);

  if (!question) return null;
  const { title, message, icon = 'help-outline', danger, tone } = question;
  return (
    <Overlay label={title} onClose={withdrawQuestion}>
      <DialogBody title={title} message={message} icon={icon} tone={danger ? 'error' : tone} />
      <ActionBar>
        <Button
          variant="secondary"
          label={question.cancelLabel ?? 'Cancel'}
          onPress={withdrawQuestion}
        />
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={question.confirmLabel}
          onPress={() => answer(true)}
        />
      </ActionBar>
    </Overlay>
  );
}
