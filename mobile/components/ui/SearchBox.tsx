import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Partial<Omit<TextFieldProps, 'onChange'>> {
  value: string;
  onChange(text: string): void;
  /** Called on Enter, which is also how a barcode scanner ends what it types. */
  onSubmit?(text: string): void;
}

export function SearchBox({ value, onChange, onSubmit, ...rest }: Props): ReactNode {
  return (
    <TextField
      hideLabel
      icon="search-outline"
      placeholder="Patient or order ID"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={(event) => onSubmit?.(event.nativeEvent.text)}
      suffix={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            colour="inkSoft"
            onPress={() => onChange('')}
          />
        )
      }
      {...rest}
      label={rest.label ?? 'Search'}
    />
  );
}
