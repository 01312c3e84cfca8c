import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radius, space, TOUCH_TARGET } from '@/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { MAX_BODY_SCALE, Text } from './Text';
import { scaledText } from './textScale';

interface InputProps extends TextInputProps {
  testID: string;
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Input({ invalid, leading, trailing, onBlur, style, ...rest }: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        selectionColor={colors.ember}
        keyboardAppearance="dark"
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        maxFontSizeMultiplier={MAX_BODY_SCALE}
        style={scaledText([styles.input, rest.multiline && styles.multiline, style], MAX_BODY_SCALE)}
        {...rest}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends Omit<InputProps, 'invalid'> {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, ...rest }: TextFieldProps): ReactElement {
  const note = error ?? hint;
  return (
    <Column gap="sm">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Input aria-label={label} invalid={error !== undefined} {...rest} />
      {note ? (
        <Text
          variant="small"
          color={error ? 'faultText' : 'muted'}
          role={error ? 'alert' : undefined}
          testID={`${rest.testID}-note`}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

interface SearchFieldProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      testID={`${props.testID}-clear`}
      icon="close-circle"
      color="muted"
      label={t('clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      aria-label={props.placeholder}
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      leading={<Icon name="search" size={20} color="muted" />}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  focused: { borderColor: colors.emberLight },
  invalid: { borderColor: colors.fault },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingRight: space.md,
    fontFamily: fonts.text,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, paddingVertical: space.md, textAlignVertical: 'top' },
});
