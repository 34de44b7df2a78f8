import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type RefCallback, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { withUniwind } from 'uniwind';

import { useThemeColors } from '@/styles/themeColors';

import { Field, fieldBoxStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './IsInSheetContext';
import { type InputKind, KEYBOARD_PROPS } from './keyboardProps';
import { MAX_FONT_SCALE, Text } from './Text';

const SheetTextInput = withUniwind(BottomSheetTextInput);

const inputStyles = tv({
  base: 'min-w-0 flex-1 self-stretch px-0 py-2.5 text-[16px] text-foreground outline-0',
  variants: {
    isMono: { true: 'font-mono', false: 'font-sans' },
    isLarge: { true: 'min-h-14 font-mono-medium text-[20px]' },
  },
});

type ForwardedInputProps = Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'editable' | 'returnKeyType' | 'selectTextOnFocus'
>;

export interface TextFieldProps extends FieldProps, ForwardedInputProps {
  value: string;
  /** Selects the keyboard and the font. Defaults to `text`. */
  kind?: InputKind;
  /** Shown after the text, such as a unit. */
  suffix?: string;
  /** For the single input of a sheet. */
  isLarge?: boolean;
  ref?: RefCallback<Pick<TextInput, 'focus'> | undefined>;
  onChangeText(text: string): void;
  onBlur?(): void;
  onSubmitEditing?(): void;
}

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  kind = 'text',
  suffix,
  isLarge,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const isInSheet = use(IsInSheetContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const Input = isInSheet ? SheetTextInput : TextInput;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} labelAccessory={labelAccessory} hint={hint} error={error}>
      <View className={fieldBoxStyles({ isInSheet, isFocused, hasError: error !== undefined })}>
        <Input
          aria-label={label}
          className={inputStyles({ isMono: kind !== 'text', isLarge })}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.stale}
          cursorColor={colors.primary}
          {...KEYBOARD_PROPS[kind]}
          secureTextEntry={kind === 'password' && !isPasswordVisible}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
        {suffix !== undefined && (
          <Text color="foreground-muted" numberOfLines={1} className="max-w-24">
            {suffix}
          </Text>
        )}
        {kind === 'password' && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            accessibilityLabel={isPasswordVisible ? 'Hide characters' : 'Show characters'}
            className="-mr-2.5"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
    </Field>
  );
}
