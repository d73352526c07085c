import type { Day } from '@vialdesk/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DateField } from './DateField';
import { Inline } from './Inline';

interface Range {
  from: Day;
  to: Day;
}

interface Props {
  value: Range;
  onChange(range: Range): void;
}

/** Moving one end past the other takes the other along, so the range is never backwards. */
export function DateRangeField({ value: { from, to }, onChange }: Props): ReactNode {
  return (
    <Inline align="flex-start">
      <DateField
        label="From"
        value={from}
        onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
        style={styles.end}
      />
      <DateField
        label="To"
        value={to}
        onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
        style={styles.end}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ end: { flex: 1 } });
