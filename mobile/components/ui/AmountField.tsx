import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '@/constants/theme';
import { TextField, type TextFieldProps } from './TextField';

export function AmountField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      prefix="₹"
      inputMode="decimal"
      selectTextOnFocus
      inputStyle={styles.amount}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ amount: { fontFamily: fonts.semibold } });
