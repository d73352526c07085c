import type { Day } from '@vialdesk/domain/calendar';
import type { DayRange } from '@vialdesk/domain/contracts/exports';
import { spanOf, type Period, type Span } from '@vialdesk/domain/money/periods';
import { useState } from 'react';
import { useToday } from './useToday';

export type RangePreset = Period | 'allTime';
export type RangeChoice = RangePreset | Span;

export function rangeOf(choice: RangeChoice, today: Day): DayRange {
  if (choice === 'allTime') return {};
  return typeof choice === 'string' ? spanOf(choice, today) : choice;
}

/** A preset moves on at midnight, and chosen dates stay. */
export function useDayRange(initial: RangePreset): [DayRange, (choice: RangeChoice) => void] {
  const [choice, setChoice] = useState<RangeChoice>(initial);
  return [rangeOf(choice, useToday()), setChoice];
}
