import type { Routes } from '@/types/route';
import { BookingScreen } from '../(details)/BookingScreen';
import { LabQualityScreen } from '../(details)/LabQualityScreen';
import { BookingsScreen } from '../(tabs)/BookingsScreen';
import { HomeScreen } from '../(tabs)/HomeScreen';

export type HomesParams = {
  Home: undefined;
  Bookings: undefined;
  Booking: { id: string };
  LabQuality: undefined;
};

export const homesRoutes: Routes<HomesParams> = {
  Home: { path: 'home', title: 'Home', ability: 'seeWork', screen: HomeScreen },
  Bookings: {
    path: 'bookings',
    title: 'Bookings',
    ability: 'seeWork',
    list: true,
    screen: BookingsScreen,
  },
  Booking: { path: 'bookings/:id', title: 'Booking', ability: 'seeWork', screen: BookingScreen },
  LabQuality: {
    path: 'quality',
    title: 'Lab quality',
    ability: 'seeAccounts',
    screen: LabQualityScreen,
  },
};
