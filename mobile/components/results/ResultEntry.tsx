import { Fragment, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { isPastQc } from '@vialdesk/domain/pipeline/progress';
import { resultGroups, whyNoEntry } from '@vialdesk/domain/results/rows';
import { MAX_NOTE } from '@vialdesk/domain/results/terms';
import { headingOf } from '@/components/reports/headingOf';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { useResultSheet } from '@/hooks/useResultSheet';
import type { ResultSheet } from '@/services/resultSheet';
import { createCursor } from './cursor';
import { EntryFooter } from './EntryFooter';
import { EntryRow } from './EntryRow';
import { KeyStrip } from './KeyStrip';
import { NotPerformedDialog } from './NotPerformedDialog';

interface Props {
  order: Order;
  isPending: boolean;
}

function SaveState({ order, isPending, sheet }: Props & { sheet: ResultSheet }): ReactNode {
  const isTyping = useStore(sheet.typed, (rows) => rows.size > 0);
  if (isTyping) return <Badge icon="create-outline" label="Typing" />;
  if (isPending) return <Badge tone="info" icon="sync" label={'Pending\nsync'} />;
  return order.results.length > 0 && <Badge tone="success" icon="checkmark" label="Saved" />;
}

export function ResultEntry({ order, isPending }: Props): ReactNode {
  const [reason, setReason] = useState('');
  const [isCompleting, setCompleting] = useState(false);
  const [skippedCode, setSkippedCode] = useState<string>();
  const [cursor] = useState(createCursor);
  const sheet = useResultSheet(order, reason);

  const groups = resultGroups(order);
  const rows = groups.flatMap((group) => group.rows);
  const [firstBlank] = useState(
    () => rows.find(({ param, result }) => !result && !whyNoEntry(order, param.key))?.param.key,
  );
  const isCorrecting = isPastQc(order) && !isCompleting;
  const lacksReason = isCorrecting && reason.trim() === '';
  const skipped = groups.find(({ test }) => test.code === skippedCode);
  const bare = order.tests.filter(({ params }) => params.length === 0);
  const consequence =
    order.reportStatus === 'current' ? ' The report becomes outdated until you replace it.' : '';

  return (
    <Screen
      {...headingOf(order, `${order.results.length} of ${rows.length}`)}
      actions={<SaveState order={order} isPending={isPending} sheet={sheet} />}
      footer={
        <>
          <EntryFooter
            order={order}
            sheet={sheet}
            isCorrecting={isCorrecting}
            onCompleting={setCompleting}
          />
          {!lacksReason && rows.some(({ param }) => param.kind === 'numeric') && (
            <KeyStrip cursor={cursor} />
          )}
        </>
      }
    >
      {isCorrecting && (
        <Card variant="outlined">
          <TextField
            label="Reason for the correction"
            hint={`QC is complete, so a reason unlocks the values. The old value stays in the timeline.${consequence}`}
            maxLength={MAX_NOTE}
            value={reason}
            onChangeText={setReason}
            onFocus={() => cursor.arriveAt(-1)}
            onNext={() => cursor.moveOn(-1)}
          />
        </Card>
      )}
      {groups.map(({ test, rows: own }) => {
        const objection = whyNoEntry(order, own[0]!.param.key);
        const isLocked = objection !== null || lacksReason;
        const skip = (): Promise<void> => sheet.save().then(() => setSkippedCode(test.code));
        return (
          <Fragment key={test.code}>
            <SectionHeading
              title={test.name}
              link={
                isLocked
                  ? undefined
                  : {
                      label: 'Not performed?',
                      'aria-label': `Mark ${test.name} not performed`,
                      onPress: skip,
                    }
              }
            />
            {objection ? <Banner tone="info" title={objection} /> : null}
            {own.map((row) => (
              <EntryRow
                key={row.param.key}
                {...row}
                orderId={order.id}
                sheet={sheet}
                cursor={cursor}
                place={rows.indexOf(row)}
                isLocked={isLocked}
                isFirstBlank={row.param.key === firstBlank}
              />
            ))}
          </Fragment>
        );
      })}
      {bare.length > 0 && (
        <Banner
          tone="info"
          title={`No values to enter for ${bare.map(({ name }) => name).join(', ')}`}
          message="Complete QC, then upload the report as a PDF."
        />
      )}
      {skipped && (
        <NotPerformedDialog
          group={skipped}
          sheet={sheet}
          onClose={() => setSkippedCode(undefined)}
        />
      )}
    </Screen>
  );
}
