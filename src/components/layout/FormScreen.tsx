import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn, Screen, ScreenFooter } from './Screen';

/** Keeps the error line below the focused field visible. */
const FOCUSED_FIELD_MARGIN = 56;
const COMPACT_FOCUSED_FIELD_MARGIN = 16;
/** In a lower window, such as a phone in landscape, the footer would cover the focused field. */
const MIN_STICKY_FOOTER_WINDOW_HEIGHT = 500;

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The submit button. It stays above the keyboard when the window is tall enough. */
  footer: ReactNode;
}

/** A screen with inputs, which scrolls the focused field above the keyboard and the footer. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky = useWindowDimensions().height >= MIN_STICKY_FOOTER_WINDOW_HEIGHT;
  const bottomOffset = isFooterSticky
    ? footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN
    : COMPACT_FOCUSED_FIELD_MARGIN;
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" bottomOffset={bottomOffset}>
        <ContentColumn>{children}</ContentColumn>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        enabled={isFooterSticky}
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
