import { formatRupees } from '@vialdesk/domain/money/amount';
import {
  chequeStatuses,
  chequeStatusLabels,
  type ChequeStatus,
} from '@vialdesk/domain/payments/cheques';
import type { ReactNode } from 'react';
import { ChequeCard } from '@/components/dues/ChequeCard';
import { Screen } from '@/components/shell/Screen';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCheques } from '@/hooks/useCheques';
import { useNav } from '@/hooks/useNav';
import { counted } from '@/utils/words';

const whenEmpty: Record<ChequeStatus, { title: string; hint: string }> = {
  post_dated: { title: 'No post-dated cheques', hint: 'They wait here until their date.' },
  to_deposit: { title: 'No cheques to deposit', hint: 'A cheque taken at the desk starts here.' },
  deposited: {
    title: 'No cheques with the bank',
    hint: 'Mark a cheque deposited to follow it here.',
  },
  cleared: { title: 'No cleared cheques', hint: 'Mark a deposited cheque once the bank pays it.' },
  bounced: { title: 'No bounced cheques', hint: 'A bounce waits here until an owner reverses it.' },
  reversed: {
    title: 'No reversed cheques',
    hint: 'A cheque moves here once an owner reverses it.',
  },
};

export function ChequesScreen(params: { status?: string }): ReactNode {
  const nav = useNav();
  const status = chequeStatuses.find((known) => known === params.status) ?? 'to_deposit';
  const source = useCheques(status);
  const { totals } = source;
  const options = chequeStatuses.map((value) => ({
    value,
    label: [chequeStatusLabels[value], totals?.[value].count].filter(Boolean).join(' '),
  }));

  return (
    <Screen scroll={false}>
      <EndlessList
        source={source}
        keyOf={(cheque) => cheque.id}
        renderItem={(cheque) => <ChequeCard key={cheque.id} cheque={cheque} />}
        header={
          <>
            <Choices
              label="Status"
              options={options}
              value={status}
              onChange={(chosen) => nav.setParams({ status: chosen })}
            />
            {totals && totals[status].count > 0 && (
              <SectionHeading
                title={chequeStatusLabels[status]}
                note={`${counted(totals[status].count, 'cheque')} · ${formatRupees(totals[status].amount)}`}
              />
            )}
          </>
        }
        empty={<EmptyState icon="receipt-outline" {...whenEmpty[status]} />}
      />
    </Screen>
  );
}
