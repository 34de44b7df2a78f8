import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectionPrompts } from '@/components/connection/prompts/ConnectionPrompts';
import { AppBanners } from '@/components/layout/AppBanners';
import { AppLoader } from '@/components/layout/AppLoader';
import { AppStack } from '@/components/layout/AppStack';
import { NavigationThemeProvider } from '@/components/layout/NavigationThemeProvider';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';

export { AppErrorBoundary as ErrorBoundary } from '@/components/layout/AppErrorBoundary';

export default function RootLayout(): ReactElement {
  return (
    <AppLoader>
      <StatusBar style="auto" />
      <ToastProvider>
        <SheetProvider>
          <View className="flex-1 bg-background pt-safe pr-safe pl-safe">
            <AppBanners />
            <NavigationThemeProvider>
              <AppStack>
                <Stack.Screen name="index" />
                {/* A native modal would cover the banners and the sheets, so only the animation is modal. */}
                <Stack.Screen name="settings" options={{ animation: 'slide_from_bottom' }} />
              </AppStack>
            </NavigationThemeProvider>
          </View>
          <ConnectionPrompts />
        </SheetProvider>
      </ToastProvider>
    </AppLoader>
  );
}
