import { dayOf, type Day } from '@vialdesk/domain/calendar';
import { useNow } from './useClock';

// Midnight in India falls on a half hour of UTC.
const HALF_HOUR_MS = 30 * 60_000;

export function useToday(): Day {
  return dayOf(useNow(HALF_HOUR_MS));
}
