import type { Routes } from '@/types/route';
import { Unbuilt } from './Unbuilt';

export type AccountsParams = {
  More: undefined;
  Settings: undefined;
  Staff: undefined;
  StaffMember: { id: string };
  LabDetails: undefined;
  Password: undefined;
};

export const accountsRoutes: Routes<AccountsParams> = {
  More: { path: 'more', title: 'More', ability: 'manageLab', screen: Unbuilt },
  Settings: { path: 'settings', title: 'Settings', ability: 'seeWork', screen: Unbuilt },
  Staff: { path: 'staff', title: 'Staff', ability: 'manageLab', screen: Unbuilt },
  StaffMember: { path: 'staff/:id', title: 'Staff member', ability: 'manageLab', screen: Unbuilt },
  LabDetails: { path: 'lab', title: 'Lab details', ability: 'manageLab', screen: Unbuilt },
  Password: { path: 'password', title: 'Password', ability: 'seeWork', screen: Unbuilt },
};

export const signInScreen = Unbuilt;
