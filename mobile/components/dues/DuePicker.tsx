import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { describeAge } from '@vialdesk/domain/payments/ageing';
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Loadable } from '@/components/ui/Loadable';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useDues } from '@/hooks/useDues';
import type { ShownDue } from '@/services/dues';

interface Props {
  title: string;
  except?: string[];
  onPick(due: ShownDue): void;
  onClose(): void;
}

const SHOWN = 6;

/** Offers the newest dues first, since a family's orders arrive together. */
export function DuePicker({ title, except = [], onPick, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const { source, rows, hint } = useDues({ search, sort: 'newest' });
  const offered = rows.filter((due) => due.balance !== ZERO && !except.includes(due.id));

  return (
    <Dialog title={title} cancelLabel="Cancel" onClose={onClose}>
      <SearchBox label="Find an order" value={search} onChange={setSearch} hint={hint} />
      <Loadable source={source}>
        {() => (
          <>
            {offered.slice(0, SHOWN).map((due) => (
              <Row
                key={due.id}
                title={due.patientName}
                subtitle={`${due.id} · ${describeAge(due.ageDays)}`}
                value={formatRupees(due.balance)}
                onPress={() => onPick(due)}
              />
            ))}
            {(offered.length === 0 || offered.length > SHOWN) && (
              <Text variant="caption" align="center">
                {offered.length === 0 ? 'No other order with a due was found.' : 'Search for more.'}
              </Text>
            )}
          </>
        )}
      </Loadable>
    </Dialog>
  );
}
