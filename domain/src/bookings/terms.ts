export const bookingTypes = ['home', 'center'] as const;
type BookingType = (typeof bookingTypes)[number];

export const bookingTypeLabels: Record<BookingType, string> = {
  home: 'Home collection',
  center: 'Center visit',
};

export const bookingStatuses = ['pending', 'accepted', 'rejected', 'expired'] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

export const bookingStatusLabels: Record<BookingStatus, string> = {
  pending: 'Pending',
  accepted: 'Accepted',
  rejected: 'Rejected',
  expired: 'Expired',
};

export const declineReasons = [
  'slot_unavailable',
  'test_unavailable',
  'outside_area',
  'no_phlebotomist',
  'other',
] as const;
export type DeclineReason = (typeof declineReasons)[number];

export const declineReasonLabels: Record<DeclineReason, string> = {
  slot_unavailable: 'Slot not available',
  test_unavailable: 'Test not available',
  outside_area: 'Outside our area',
  no_phlebotomist: 'No phlebotomist available',
  other: 'Other',
};

export const sexes = ['female', 'male', 'other'] as const;
export type Sex = (typeof sexes)[number];

export const sexLabels: Record<Sex, string> = { female: 'Female', male: 'Male', other: 'Other' };
