import type { ReactNode } from 'react';
import { DeskHome } from '@/components/home/DeskHome';
import { OwnerHome } from '@/components/home/OwnerHome';
import { TechnicianHome } from '@/components/home/TechnicianHome';
import { Screen } from '@/components/shell/Screen';
import { Loadable } from '@/components/ui/Loadable';
import { useHome } from '@/hooks/useHome';

export function HomeScreen(): ReactNode {
  const source = useHome();
  const { data: home, queued, refetch } = source;

  switch (home?.role) {
    case 'owner':
      return <OwnerHome home={home} queued={queued} refetch={refetch} />;
    case 'technician':
      return <TechnicianHome home={home} queued={queued} refetch={refetch} />;
    case 'frontdesk':
      return <DeskHome home={home} queued={queued} refetch={refetch} />;
    case undefined:
      return (
        <Screen onRefresh={refetch}>
          <Loadable source={source}>{() => null}</Loadable>
        </Screen>
      );
  }
}
