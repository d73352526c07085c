import type { Routes } from '@/types/route';
import { SignInScreen } from '../(auth)/SignInScreen';
import { ChangeLogScreen } from '../(details)/ChangeLogScreen';
import { LabDetailsScreen } from '../(details)/LabDetailsScreen';
import { NewStaffScreen } from '../(details)/NewStaffScreen';
import { PasswordScreen } from '../(details)/PasswordScreen';
import { StaffMemberScreen } from '../(details)/StaffMemberScreen';
import { StaffScreen } from '../(details)/StaffScreen';
import { MoreScreen } from '../(tabs)/MoreScreen';
import { SettingsScreen } from '../(tabs)/SettingsScreen';

export type AccountsParams = {
  More: undefined;
  Settings: undefined;
  Staff: undefined;
  NewStaff: undefined;
  StaffMember: { id: string };
  ChangeLog: { staffId?: string } | undefined;
  LabDetails: undefined;
  Password: undefined;
};

export const accountsRoutes: Routes<AccountsParams> = {
  More: { path: 'more', title: 'More', ability: 'manageLab', screen: MoreScreen },
  Settings: { path: 'settings', title: 'Settings', ability: 'seeWork', screen: SettingsScreen },
  Staff: { path: 'staff', title: 'Staff', ability: 'manageLab', list: true, screen: StaffScreen },
  NewStaff: { path: 'staff/new', title: 'Add staff', ability: 'manageLab', screen: NewStaffScreen },
  StaffMember: {
    path: 'staff/:id',
    title: 'Staff member',
    ability: 'manageLab',
    screen: StaffMemberScreen,
  },
  ChangeLog: {
    path: 'changes',
    title: 'Change log',
    ability: 'manageLab',
    screen: ChangeLogScreen,
  },
  LabDetails: { path: 'lab', title: 'Lab details', ability: 'seeWork', screen: LabDetailsScreen },
  Password: { path: 'password', title: 'Password', ability: 'seeWork', screen: PasswordScreen },
};

export const signInScreen = SignInScreen;
