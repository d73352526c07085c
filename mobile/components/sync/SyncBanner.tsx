import { dayOf, formatTime } from '@vialdesk/domain/calendar';
import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useCan } from '@/contexts/SessionContext';
import { useHasPassed, useNow } from '@/hooks/useClock';
import { useDisconnection } from '@/hooks/useConnection';
import { useNav } from '@/hooks/useNav';
import { useTray } from '@/hooks/useTray';
import { formatRelativeDay } from '@/utils/time';
import { counted, shortName } from '@/utils/words';
import { describePanics, describeUnsent, outageLabels } from './describeItem';

/** An item that is sent at once must not make the screen jump under a typing finger. */
const USUAL_SEND_MS = 4_000;

/** True around the sync tray, which shows in full what the banner would count. */
export const InTray = createContext(false);

function offlineTitle(lastSyncedAt: number | null, now: number): string {
  if (lastSyncedAt === null) return 'Offline – not synced yet';
  const day = dayOf(lastSyncedAt);
  const title = `Offline – last synced ${formatTime(lastSyncedAt)}`;
  return day === dayOf(now) ? title : `${title}, ${formatRelativeDay(day, now)}`;
}

export function SyncBanner(): ReactNode {
  const nav = useNav();
  const isInTray = use(InTray);
  const now = useNow(60_000);
  const offline = useDisconnection();
  const mayAlert = useCan('runPipeline');
  const { mine, colleagues } = useTray();
  const { waiting, refused } = mine;
  const isSlow = useHasPassed(waiting[0] && Date.parse(waiting[0].doneAt) + USUAL_SEND_MS);

  const theirs = colleagues.flatMap(({ items }) => items);
  const counts = [
    refused.length > 0 && `${counted(refused.length, 'item')} refused`,
    waiting.length > 0 && (offline || isSlow) && `${waiting.length} waiting to send`,
    theirs.length > 0 && describeUnsent(theirs),
  ].filter(Boolean);
  const stranded = mayAlert ? theirs : [...mine.items, ...theirs];
  const unsentPanics = stranded.filter((item) => item.panics?.length && !item.alerted);
  const [panic] = unsentPanics;

  function status(): Pick<ComponentProps<typeof Banner>, 'tone' | 'title' | 'message' | 'icon'> {
    if (offline) {
      const message = [outageLabels[offline.outage], ...counts].join(' · ');
      return { tone: 'offline', title: offlineTitle(offline.lastSyncedAt, now), message };
    }
    const title = counts.join(' · ');
    if (refused.length === 0) return { tone: 'info', icon: 'sync', title };
    const message = refused.length === 1 ? refused[0]?.item.refusal?.message : undefined;
    return { tone: 'warning', title, message };
  }

  if (isInTray) return offline && <Banner flush {...status()} />;
  const openTray = (): void => nav.open('SyncTray');
  return (
    <>
      {panic && (
        <Banner
          flush
          tone="panic"
          title={describePanics(panic)}
          message={[
            panic.subject,
            `typed by ${shortName(panic.author.name)}, nobody alerted yet`,
            ...(unsentPanics.length > 1 ? [`${unsentPanics.length - 1} more`] : []),
          ].join(' · ')}
          onPress={openTray}
        />
      )}
      {(offline || counts.length > 0) && <Banner flush {...status()} onPress={openTray} />}
    </>
  );
}
