import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { colours, fonts, radius, space } from '@/constants/theme';
import type { DatePickerProps } from '@/types/device';

/** The browser's date input lies unseen over the field, and shows itself while it has the focus. */
export function DateField({ label, value, onChange, children }: DatePickerProps): ReactNode {
  // A year that is being typed passes through 0002 and 0020, which must not be reported.
  const [typing, setTyping] = useState<string | null>(null);

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={typing ?? value ?? ''}
        min="2000-01-01"
        max="2099-12-31"
        onFocus={() => setTyping(value ?? '')}
        onBlur={() => setTyping(null)}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onChange={({ target }) => {
          if (target === document.activeElement) setTyping(target.value);
          if (target.value && target.validity.valid) onChange(target.value);
        }}
        style={{ ...cover, opacity: typing === null ? 0 : 1 }}
      />
    </View>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  paddingInline: space.sm,
  border: `2px solid ${colours.brandEdge}`,
  borderRadius: radius.control,
  outline: 'none',
  background: colours.surface,
  color: colours.ink,
  font: `16px ${fonts.regular}`,
};
