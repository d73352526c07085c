import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDay, fromLocalDate, toLocalDate } from '@vialdesk/domain/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Touchable } from '@/components/ui/Touchable';
import { colours } from '@/constants/theme';
import type { DatePickerProps } from '@/types/device';

/** Android has a calendar dialog of its own. iOS has only the calendar, so it goes in ours. */
export function DateField({ label, value, onChange, children }: DatePickerProps): ReactNode {
  const [draft, setDraft] = useState<Date | null>(null);

  function choose(date: Date): void {
    setDraft(null);
    onChange(fromLocalDate(date));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = value ? toLocalDate(value) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? formatDay(value) : 'Not chosen'}
        onPress={open}
      >
        {children}
      </Touchable>
      {draft && (
        <Dialog
          title={label}
          onClose={() => setDraft(null)}
          action={{ label: 'Done', onPress: () => choose(draft) }}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={colours.brandText}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.calendar}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
