import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';
import { ActionBar } from './ActionBar';
import { DialogBody, type DialogContent } from './DialogBody';
import { Overlay } from './Overlay';
import { ShieldedButton } from './ShieldedButton';

interface Question extends Omit<DialogContent, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const asking = createStore<{ open: (Question & { settle(yes: boolean): void }) | null }>(() => ({
  open: null,
}));

function answer(yes: boolean): void {
  asking.getState().open?.settle(yes);
  asking.setState({ open: null });
}

export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  // A keyboard that is already up would cover the answers.
  if (Keyboard.isVisible()) Keyboard.dismiss();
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

export function ConfirmOutlet(): ReactNode {
  const question = useStore(asking).open;
  if (!question) return null;
  const { title, message, icon = 'help-outline', danger, tone } = question;
  return (
    <Overlay label={title} onClose={withdrawQuestion}>
      <DialogBody title={title} message={message} icon={icon} tone={danger ? 'error' : tone} />
      <ActionBar>
        <ShieldedButton
          variant="secondary"
          label={question.cancelLabel ?? 'Cancel'}
          onPress={withdrawQuestion}
        />
        <ShieldedButton
          variant={danger ? 'danger' : 'primary'}
          label={question.confirmLabel}
          onPress={() => answer(true)}
        />
      </ActionBar>
    </Overlay>
  );
}
