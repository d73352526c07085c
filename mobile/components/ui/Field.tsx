import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, fonts, radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above it and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View style={[fieldStyles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" colour="panic">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderColor: colours.fieldEdge,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.brandEdge, boxShadow: `0 0 0 1px ${colours.brandEdge}` },
  invalid: { borderColor: colours.panic },
  locked: { borderColor: colours.hairline, backgroundColor: colours.strip },
  // Safari on a phone zooms the page to any field whose text is under 16 px.
  text: { fontFamily: fonts.regular, fontSize: 16, color: colours.ink },
});
