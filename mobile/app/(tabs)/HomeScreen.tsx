import type { ReactNode } from 'react';
import { DeskHome } from '@/components/home/DeskHome';
import { OwnerHome } from '@/components/home/OwnerHome';
import { TechnicianHome } from '@/components/home/TechnicianHome';
import { Screen } from '@/components/shell/Screen';
import { Loadable } from '@/components/ui/Loadable';
import { useHome } from '@/hooks/useHome';

export function HomeScreen(): ReactNode {
  const source = useHome();
  const { data: home, queued } = source;
  if (home?.role === 'technician') return <TechnicianHome home={home} queued={queued} />;

  return (
    <Screen onRefresh={source.refetch}>
      <Loadable source={{ ...source, data: home }}>
        {(loaded) =>
          loaded.role === 'owner' ? (
            <OwnerHome home={loaded} queued={queued} />
          ) : (
            <DeskHome home={loaded} queued={queued} />
          )
        }
      </Loadable>
    </Screen>
  );
}
