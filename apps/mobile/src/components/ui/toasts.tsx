import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { Toast, toast } from '@tamagui/toast';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useColors } from '@/theme/theme';
import { ThemedText } from './themed-text';
import { createAnimations, QUICK } from './toast-animations';
import { useReducedMotion } from './use-reduced-motion';

// Tamagui only moves the toast. Its look comes from the app's own theme.
const config = createTamagui({
  animations: createAnimations({ quick: QUICK }),
  tokens: {},
  themes: { plain: {} },
});

/** Above the tab bar and a page's main action. */
const CLEARANCE = 96;

export function announce(message: string | undefined): void {
  if (!message) return;
  toast(message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts(): ReactNode {
  const { text } = useColors();
  const offset = { bottom: useSafeAreaInsets().bottom + CLEARANCE, left: space.l, right: space.l };
  return (
    <TamaguiProvider config={config} defaultTheme="plain">
      <Toast position="bottom-center" visibleToasts={1} reducedMotion={useReducedMotion()}>
        <Toast.Viewport portalToRoot={false} offset={offset}>
          <Toast.List
            renderItem={({ toast: shown, index }) => (
              <Toast.Item toast={shown} index={index}>
                <View
                  style={{ backgroundColor: text, borderRadius: radius.control, padding: space.m }}
                >
                  <ThemedText kind="small" tone="page">
                    {String(shown.title)}
                  </ThemedText>
                </View>
              </Toast.Item>
            )}
          />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
}
