import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** The root of a screen. The app frame has already applied the top, left and right insets. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1 bg-background">{children}</View>;
}

/** A column with the screen margin, centred at a readable width on tablets. */
export function ContentColumn({ children }: PropsWithChildren): ReactElement {
  return <View className="w-full max-w-2xl gap-5 self-center p-4">{children}</View>;
}

/** The scrolling body of a screen that has neither inputs nor a long list. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView contentContainerClassName="pb-safe">
      <ContentColumn>{children}</ContentColumn>
    </ScrollView>
  );
}

/** The bar at the bottom of a screen that holds its main buttons. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="border-t border-border bg-background pb-safe">
      <View className="w-full max-w-2xl gap-2.5 self-center px-4 py-3">{children}</View>
    </View>
  );
}
