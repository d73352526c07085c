import type { ReactNode } from 'react';
import { ActionBar } from './ActionBar';
import type { Action } from './Button';
import { confirmDiscard } from './confirm';
import { DialogBody, type DialogContent } from './DialogBody';
import { Notices } from './Notices';
import { Overlay } from './Overlay';
import { ShieldedButton } from './ShieldedButton';

interface Props extends DialogContent {
  onClose(): void;
  /** Asks before closing, since something has been typed. */
  dirty?: boolean;
  action?: Action & { disabledReason?: string | null; danger?: boolean; busy?: boolean };
  cancelLabel?: string;
  error?: string | null;
}

/** Open for as long as it is rendered. */
export function Dialog({
  onClose,
  dirty,
  action,
  cancelLabel,
  error,
  ...content
}: Props): ReactNode {
  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={content.title} onClose={close} above={<Notices />}>
      <DialogBody {...content} />
      <ActionBar reason={action?.disabledReason} error={error}>
        <ShieldedButton
          variant="secondary"
          label={cancelLabel ?? (action ? 'Cancel' : 'Close')}
          onPress={() => void close()}
        />
        {action && (
          <ShieldedButton
            variant={action.danger ? 'danger' : 'primary'}
            label={action.label}
            disabled={Boolean(action.disabledReason)}
            busy={action.busy}
            onPress={action.onPress}
          />
        )}
      </ActionBar>
    </Overlay>
  );
}
