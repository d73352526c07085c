import type { HomeOf } from '@vialdesk/domain/contracts/home';
import { formatTime } from '@vialdesk/domain/calendar';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { tatOf } from '@vialdesk/domain/pipeline/tat';
import type { IconName } from '@/components/ui/Icon';
import type { Destination } from '@/types/navigation';
import { counted } from '@/utils/words';

interface Need {
  count: number;
  icon: IconName;
  title: string;
  subtitle: string;
  opens: Destination;
}

/** What waits for the owner, most pressing first. */
export function needsOf(home: HomeOf<'owner'>, now: number): Need[] {
  const { late, reissue } = home.counts.views;
  const { bouncedCheques, unapplied, handovers } = home.money;
  const { pendingBookings, failedPayouts, pendingDisposals } = home;
  const [latest] = home.late;
  const [booking] = home.bookings;

  const needs: Need[] = [
    {
      count: late,
      icon: 'alarm-outline',
      title: `${counted(late, 'order')} past turnaround time`,
      subtitle: latest
        ? `${latest.patientName} · ${tatOf(latest, now)?.label ?? 'awaiting recollection'}`
        : '',
      opens: ['Orders', { view: 'late' }],
    },
    {
      count: pendingBookings,
      icon: 'timer-outline',
      title: `${counted(pendingBookings, 'booking')} waiting`,
      subtitle: booking ? `First expires at ${formatTime(booking.respondBy)}` : '',
      opens: ['Bookings'],
    },
    {
      count: reissue,
      icon: 'document-text-outline',
      title: `${counted(reissue, 'report')} to replace`,
      subtitle: 'Withdrawn, or outdated by a correction',
      opens: ['Orders', { view: 'reissue' }],
    },
    {
      count: bouncedCheques.count,
      icon: 'return-down-back-outline',
      title: `${counted(bouncedCheques.count, 'cheque')} bounced`,
      subtitle: `${formatRupees(bouncedCheques.amount)} · reverse to reopen the due`,
      opens: ['Cheques', { status: 'bounced' }],
    },
    {
      count: unapplied.count,
      icon: 'help-circle-outline',
      title: `${counted(unapplied.count, 'payment')} taken, not applied`,
      subtitle: `${formatRupees(unapplied.amount)} · refund or apply elsewhere`,
      opens: ['Unapplied'],
    },
    {
      count: handovers.count,
      icon: 'swap-horizontal-outline',
      title: `${counted(handovers.count, 'handover')} to confirm`,
      subtitle: `${formatRupees(handovers.amount)} in cash`,
      opens: ['Handovers'],
    },
    {
      count: failedPayouts,
      icon: 'business-outline',
      title: `${counted(failedPayouts, 'payout')} failed`,
      subtitle: 'Take it up with the network',
      opens: ['Settlements', { status: 'failed' }],
    },
    {
      count: pendingDisposals,
      icon: 'trash-outline',
      title: counted(pendingDisposals, 'disposal request'),
      subtitle: 'Waiting for your decision',
      opens: ['Disposals'],
    },
  ];
  return needs.filter(({ count }) => count > 0);
}
