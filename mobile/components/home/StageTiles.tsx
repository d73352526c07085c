import { formatDay } from '@vialdesk/domain/calendar';
import { stageLabels, stages, type Stage } from '@vialdesk/domain/pipeline/terms';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { TileRow } from '@/components/ui/TileRow';
import type { HomeProps } from '@/hooks/useHome';
import { useNav } from '@/hooks/useNav';
import { useStageCounts } from '@/hooks/useOrders';
import { useToday } from '@/hooks/useToday';

const icons: Record<Stage, IconName> = {
  received: 'download-outline',
  processing: 'flask-outline',
  qc: 'shield-checkmark-outline',
  done: 'document-text-outline',
};

export function StageTiles({ home, queued }: HomeProps): ReactNode {
  const nav = useNav();
  const counts = useStageCounts(home.counts.stages, queued, home.day);
  const date = useToday() === home.day ? undefined : home.day;

  return (
    <>
      {date && <Text variant="caption">These figures are for {formatDay(date)}.</Text>}
      <TileRow>
        {stages.map((stage) => (
          <Tile
            key={stage}
            icon={icons[stage]}
            label={stageLabels[stage]}
            value={counts?.[stage]}
            onPress={() => nav.open('Orders', { stage, date })}
          />
        ))}
      </TileRow>
    </>
  );
}
