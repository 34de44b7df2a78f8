import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn, Screen, ScreenFooter } from './Screen';

/** Keeps the error line below the focused field visible. */
const FOCUSED_FIELD_MARGIN = 56;

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
}

/** A screen with inputs, which scrolls the focused field above the keyboard and the footer. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
      >
        <ContentColumn>{children}</ContentColumn>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
