import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';

export function VerifiedBadge(): ReactNode {
  return <Badge label="Verified" tone="success" icon="checkmark-circle" />;
}
