import { formatRupees } from '@vialdesk/domain/money/amount';
import type { Revenue } from '@vialdesk/domain/money/revenue';
import type { ReactNode } from 'react';
import { Inline } from '@/components/ui/Inline';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function RevenueSplit({
  revenue: { revenue, collected, outstanding },
}: {
  revenue: Revenue;
}): ReactNode {
  const share = Number(revenue) > 0 ? Number(collected) / Number(revenue) : 0;
  return (
    <Stack>
      <ProgressBar label="Share of revenue collected" value={share} />
      <Inline spread wrap gap="xs">
        <Text variant="caption">Collected {formatRupees(collected)}</Text>
        <Text variant="caption">Outstanding {formatRupees(outstanding)}</Text>
      </Inline>
    </Stack>
  );
}
