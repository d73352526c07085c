import { can } from '@vialdesk/domain/permissions';
import type { ComponentType, ReactNode } from 'react';
import { NotForRoleScreen } from '@/app/(details)/NotForRoleScreen';
import { routes } from '@/app/routes/table';
import { CrashGuard } from '@/components/shell/CrashGuard';
import { Screen } from '@/components/shell/Screen';
import { NavContext, PlaceContext } from '@/contexts/PlaceContext';
import { useMe } from '@/contexts/SessionContext';
import type { ScreenName } from '@/types/navigation';
import { createNav, type Origin } from './createNav';
import { idIn } from './stackState';

interface Props extends Origin {
  name: ScreenName;
  params: object | undefined;
  openId?: string;
}

/** Draws a screen from the route table, if the user's role may see it. */
export function ScreenHost({
  name,
  params,
  openId,
  stack,
  stackKey,
  isBeside,
  setParams,
}: Props): ReactNode {
  const { role } = useMe().staff;
  const { title, ability, screen } = routes[name];
  const Content = screen as ComponentType<object>;

  return (
    <PlaceContext value={{ title, isTab: !stackKey, isBeside, openId }}>
      <NavContext value={createNav(role, { stack, stackKey, isBeside, setParams })}>
        <CrashGuard key={idIn(params)} frame={Screen}>
          {can(role, ability) ? <Content {...params} /> : <NotForRoleScreen ability={ability} />}
        </CrashGuard>
      </NavContext>
    </PlaceContext>
  );
}
