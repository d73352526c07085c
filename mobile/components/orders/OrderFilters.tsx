import type { ReactNode } from 'react';
import { plusDays, type Day } from '@vialdesk/domain/calendar';
import {
  orderViewLabels,
  stageLabels,
  type OrderView,
  type Stage,
} from '@vialdesk/domain/pipeline/terms';
import { Banner } from '@/components/ui/Banner';
import { Choices } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateField';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Stack } from '@/components/ui/Stack';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNav } from '@/hooks/useNav';
import { useOrderCounts } from '@/hooks/useOrders';
import { useToday } from '@/hooks/useToday';
import { optionsOf } from '@/utils/options';
import { counted } from '@/utils/words';

interface Props {
  date: Day;
  stage?: Stage;
  view?: OrderView;
  isPartial: boolean;
}

const chips = optionsOf({ all: 'All', ...stageLabels });
const noFilter = { date: undefined, stage: undefined, view: undefined };

export function OrderFilters({ date, stage, view, isPartial }: Props): ReactNode {
  const nav = useNav();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const { stages, views } = useOrderCounts(date);
  const total =
    stages &&
    (stage ? stages[stage] : Object.values(stages).reduce((sum, count) => sum + count, 0));
  const goTo = (day: Day): void => nav.setParams({ date: day === today ? undefined : day });
  const toToday = { label: 'Today', onPress: () => nav.setParams(noFilter) };

  return (
    <>
      {view ? (
        <SectionHeading title={orderViewLabels[view]} link={{ ...toToday, label: 'All orders' }} />
      ) : (
        <>
          <Inline gap="none">
            <IconButton
              icon="chevron-back"
              label="Day before"
              onPress={() => goTo(plusDays(date, -1))}
            />
            <Stack grow>
              <DateField hideLabel label="Date" value={date} onChange={goTo} />
            </Stack>
            <IconButton
              icon="chevron-forward"
              label="Day after"
              onPress={() => goTo(plusDays(date, 1))}
            />
          </Inline>
          <Choices
            label="Stage"
            layout={isNarrow ? 'scroll' : 'segments'}
            options={chips}
            value={stage ?? 'all'}
            onChange={(chip) => nav.setParams({ stage: chip === 'all' ? undefined : chip })}
          />
          {date === today && views && views.earlier > 0 && (
            <Banner
              tone="info"
              icon="time-outline"
              title={`${views.earlier} unfinished from earlier days`}
              onPress={() => nav.setParams({ ...noFilter, view: 'earlier' })}
            />
          )}
          {(date !== today || Boolean(total)) && (
            <SectionHeading
              title={
                total === undefined
                  ? 'Orders'
                  : `${counted(total, 'order')}${date === today ? ' today' : ''}`
              }
              link={date === today ? undefined : toToday}
            />
          )}
        </>
      )}
      {isPartial && (
        <Banner
          tone="info"
          icon="cloud-offline-outline"
          title="Showing only the orders saved on this device"
        />
      )}
    </>
  );
}

export function NoOrders({ stage, view }: Pick<Props, 'stage' | 'view'>): ReactNode {
  if (view)
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing is waiting here"
        hint="Choose All orders to see today's work."
      />
    );
  if (stage)
    return (
      <EmptyState
        icon="flask-outline"
        title="No orders at this stage"
        hint="Choose All to see the rest of the day."
      />
    );
  return (
    <EmptyState
      icon="flask-outline"
      title="No orders for this date"
      hint="Pick another day, or search across all dates."
    />
  );
}
