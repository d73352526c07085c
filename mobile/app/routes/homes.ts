import type { Routes } from '@/types/route';
import { Unbuilt } from './Unbuilt';

export type HomesParams = {
  Home: undefined;
  Bookings: undefined;
  Booking: { id: string };
  LabQuality: undefined;
};

export const homesRoutes: Routes<HomesParams> = {
  Home: { path: 'home', title: 'Home', ability: 'seeWork', screen: Unbuilt },
  Bookings: {
    path: 'bookings',
    title: 'Bookings',
    ability: 'seeWork',
    list: true,
    screen: Unbuilt,
  },
  Booking: { path: 'bookings/:id', title: 'Booking', ability: 'seeWork', screen: Unbuilt },
  LabQuality: { path: 'quality', title: 'Lab quality', ability: 'seeAccounts', screen: Unbuilt },
};
