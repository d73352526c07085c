import { useState } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { toast } from '@/components/ui/Toast';
import type { Written } from '@/services/writer';
import { useBusy } from './useBusy';
import { useLeaveGuard } from './useLeaveGuard';
import { useNav } from './useNav';

export interface Saving {
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  error: string | null;
}

/**
 * Runs a screen that is one form. `save` gets every value and the changed ones alone, so that an
 * edit need not undo a colleague's, and gives null if the user thought better of it.
 */
export function useSaveAndLeave<Values extends FieldValues, Parsed extends object>(
  form: UseFormReturn<Values, unknown, Parsed>,
  whenSaved: string,
  save: (values: Parsed, changed: Partial<Parsed>) => Promise<Written<unknown> | null>,
): Saving {
  const nav = useNav();
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty);
  const [error, setError] = useState<string | null>(null);

  async function saveValid(values: Parsed): Promise<void> {
    setError(null);
    const changed = Object.entries(values).filter(([name]) => name in dirtyFields);
    const written = await save(values, Object.fromEntries(changed) as Partial<Parsed>);
    if (!written) return;
    if (written.ok) {
      allowLeaving();
      toast(whenSaved);
      nav.back();
      return;
    }
    const { field = '', message } = written.error;
    if (field in form.getValues()) {
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
    } else {
      setError(message);
    }
  }

  const [busy, submit] = useBusy(() => form.handleSubmit(saveValid)());
  return { submit, busy, error };
}
