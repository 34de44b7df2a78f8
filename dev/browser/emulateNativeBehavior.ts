import { TextInput } from 'react-native';

/** Removes the differences between react-native-web and a phone that break bottom sheets. */
export function emulateNativeBehavior(): void {
  // BottomSheetTextInput calls `currentlyFocusedInput`, which react-native-web has by its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A browser scrolls even an `overflow: hidden` container to reveal a focused input, which
  // displaces a sheet that is still sliding in.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('#root, [role=dialog] > div { overflow: clip !important }');
  document.adoptedStyleSheets.push(styleSheet);
}
