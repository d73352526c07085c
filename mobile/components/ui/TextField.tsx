import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { colours, radius, space, TOUCH } from '@/constants/theme';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  prefix?: string;
  suffix?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  /** Makes Enter a Next key that leaves the keyboard open. */
  onNext?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, style, ...own } = props;
  const { icon, prefix, suffix, inputStyle, onNext, secureTextEntry, ...input } = own;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const staysFocused = Boolean(onNext) || input.submitBehavior === 'submit';
  const locked = input.readOnly || input.editable === false;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          locked && fieldStyles.locked,
          focused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon || prefix ? (
          <View style={styles.before}>
            {icon ? <Icon name={icon} /> : <Text variant="title">{prefix}</Text>}
          </View>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.inkSoft}
          cursorColor={colours.brandEdge}
          maxFontSizeMultiplier={2}
          autoComplete="off"
          autoCapitalize={secureTextEntry ? 'none' : undefined}
          autoCorrect={secureTextEntry ? false : undefined}
          secureTextEntry={secureTextEntry && !revealed}
          returnKeyType={onNext && 'next'}
          onSubmitEditing={onNext}
          // Phones read the first of these and browsers the second.
          submitBehavior={staysFocused ? 'submit' : undefined}
          blurOnSubmit={staysFocused ? false : undefined}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            fieldStyles.text,
            styles.input,
            Boolean(prefix) && styles.afterPrefix,
            input.multiline && styles.multiline,
            inputStyle,
          ]}
        />
        {typeof suffix === 'string' ? (
          <Text variant="caption" style={styles.after}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus instead of the browser's outline.
  input: {
    flex: 1,
    width: '100%',
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterPrefix: { paddingLeft: 2, borderRadius: 0 },
  multiline: { minHeight: 84, paddingVertical: space.md, textAlignVertical: 'top' },
  before: { paddingLeft: space.md },
  after: { paddingRight: space.md },
});
