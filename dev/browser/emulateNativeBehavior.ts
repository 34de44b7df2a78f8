import { AccessibilityInfo, TextInput } from 'react-native';

/** Removes the differences between react-native-web and a phone that affect the app. */
export function emulateNativeBehavior(): void {
  // BottomSheetTextInput calls `currentlyFocusedInput`, which react-native-web has by its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // react-native-web cannot detect a screen reader, and always reports one.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;

  // A browser scrolls even an `overflow: hidden` container to reveal a focused input, which
  // displaces a sheet that is still sliding in.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('#root, [role=dialog] > div { overflow: clip !important }');
  document.adoptedStyleSheets.push(styleSheet);
}
