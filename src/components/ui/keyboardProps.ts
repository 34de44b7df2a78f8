import { Platform, type TextInputProps } from 'react-native';

const VERBATIM_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
};

/** The keyboard settings for each kind of input. */
export const KEYBOARD_PROPS = {
  /** Names and comments. */
  text: { autoCapitalize: 'sentences' },
  /** Text in any script that must not be corrected, such as a user name or a String value. */
  verbatim: VERBATIM_PROPS,
  /** NodeIds and topics. The ASCII keyboard is what turns smart punctuation off on iOS. */
  identifier: {
    ...VERBATIM_PROPS,
    keyboardType: Platform.select({ ios: 'ascii-capable', default: 'default' }),
  },
  url: { ...VERBATIM_PROPS, keyboardType: 'url' },
  /** Signed and decimal numbers. The iOS number pads have no minus key. */
  number: {
    ...VERBATIM_PROPS,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
  },
  unsignedInteger: { ...VERBATIM_PROPS, keyboardType: 'number-pad' },
  password: VERBATIM_PROPS,
} satisfies Record<string, TextInputProps>;

export type InputKind = keyof typeof KEYBOARD_PROPS;
