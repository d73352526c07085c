import { useState, type ReactNode } from 'react';
import type { ResultGroup } from '@vialdesk/domain/results/rows';
import { MAX_NOTE } from '@vialdesk/domain/results/terms';
import { valueText } from '@vialdesk/domain/results/values';
import { Checkbox } from '@/components/ui/Checkbox';
import { Dialog } from '@/components/ui/Dialog';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { ResultSheet } from '@/services/resultSheet';

interface Props {
  group: ResultGroup;
  sheet: ResultSheet;
  onClose(): void;
}

export function NotPerformedDialog({ group: { test, rows }, sheet, onClose }: Props): ReactNode {
  const [reason, setReason] = useState('');
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map());
  const chosen = rows.filter(({ param, result }) => ticks.get(param.key) ?? !result);
  const notPerformed = reason.trim();
  const lack =
    chosen.length === 0 ? 'Tick what was not performed' : notPerformed ? null : 'Give a reason';

  async function submit(): Promise<void> {
    if (lack) return;
    for (const { param } of chosen) sheet.type(param.key, { notPerformed });
    await sheet.save();
    onClose();
  }

  return (
    <Dialog
      title="Not performed"
      message={test.name}
      icon="remove-circle-outline"
      dirty={notPerformed !== ''}
      onClose={onClose}
      action={{ label: `Mark ${chosen.length}`, disabledReason: lack, onPress: submit }}
    >
      <TextField
        label="Reason"
        hint="The report prints this."
        maxLength={MAX_NOTE}
        value={reason}
        onChangeText={setReason}
        onSubmitEditing={submit}
      />
      <Stack gap="none">
        {rows.map((row) => (
          <Checkbox
            key={row.param.key}
            label={row.param.name}
            hint={row.result?.value ? `Now ${valueText(row.param, row.result.value)}` : undefined}
            checked={chosen.includes(row)}
            onChange={(isTicked) => setTicks(new Map(ticks).set(row.param.key, isTicked))}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
