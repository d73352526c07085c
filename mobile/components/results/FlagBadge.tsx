import type { ReactNode } from 'react';
import { flagLabels, type Flag } from '@vialdesk/domain/results/terms';
import { Badge } from '@/components/ui/Badge';

export function FlagBadge({ flag }: { flag: Flag | null | undefined }): ReactNode {
  if (!flag || flag === 'normal') return null;
  if (flag === 'panic') return <Badge tone="panic" label={flagLabels.panic} />;
  return (
    <Badge
      tone="warning"
      icon={flag === 'high' ? 'arrow-up' : 'arrow-down'}
      label={flagLabels[flag]}
    />
  );
}
