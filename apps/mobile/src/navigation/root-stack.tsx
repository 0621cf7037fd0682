import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, router, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { Action, Questions, Toasts, useReducedMotion } from '@/components/ui';
import { forecastList } from '@/features/forecast/application/forecasts';
import { useRevocations } from '@/features/session/application/revocations';
import { useSession } from '@/features/session/application/session';
import { queryClient } from '@/infrastructure/query-client';
import { useReconnection } from '@/infrastructure/reach';
import { strings } from '@/localization/strings';
import { DarkContext, fonts, useColors, useIsDark } from '@/theme/theme';
import { launch, RiderDataKeeper } from './rider-data';

function useNavigationTheme(): Theme {
  const { action, page, text, line, accent } = useColors();
  return {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {
      primary: action,
      background: page,
      card: page,
      text,
      border: line,
      notification: accent,
    },
  };
}

/** Phones draw their own back button. The web's is too small for a thumb. */
function webBack({ canGoBack }: { canGoBack?: boolean }): ReactNode {
  return (
    canGoBack && (
      <Action look="text" icon="back" label={strings.common.back} onPress={router.back} />
    )
  );
}

function resultTitle({ id }: { id: string }): string {
  return (
    forecastList.value?.find((forecast) => forecast.id === id)?.routeName ?? strings.result.title
  );
}

function LineKeeper(): null {
  useReconnection();
  useRevocations();
  return null;
}

function Screens(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold });
  const status = useSession((session) => session.status);
  const theme = useNavigationTheme();
  const reducedMotion = useReducedMotion();
  useEffect(() => void launch(), []);
  if (status === 'starting' || !(fontsLoaded || fontError)) return null;

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          animation: reducedMotion ? 'none' : 'default',
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTitleStyle: { fontFamily: fonts.strong },
          headerLeft: Platform.OS === 'web' ? webBack : undefined,
        }}
      >
        <Stack.Protected guard={status === 'signed-in'}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false, title: strings.tabs.home }} />
          <Stack.Screen name="import" options={{ title: strings.importRoute.title }} />
          <Stack.Screen name="plan/[routeId]" options={{ title: strings.plan.title }} />
          <Stack.Screen
            name="forecast/[id]"
            options={({ route }) => ({ title: resultTitle(route.params as { id: string }) })}
          />
          <Stack.Screen name="connections" options={{ title: strings.connections.title }} />
          <Stack.Screen name="paywall" options={{ title: strings.paywall.title }} />
          <Stack.Screen name="change-password" options={{ title: strings.password.change }} />
          <Stack.Screen name="delete-account" options={{ title: strings.account.remove }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signed-out'}>
          <Stack.Screen name="sign-in" options={{ headerShown: false, title: strings.appName }} />
          <Stack.Screen name="reset-password" options={{ title: strings.password.reset }} />
        </Stack.Protected>
        <Stack.Screen name="authorized" options={{ title: strings.connections.returnTitle }} />
        <Stack.Screen name="+not-found" options={{ title: strings.common.lostTitle }} />
      </Stack>
      {status === 'signed-in' && <RiderDataKeeper />}
      <Questions />
      <Toasts />
    </ThemeProvider>
  );
}

export function RootStack(): ReactNode {
  return (
    <DarkContext value={useColorScheme() === 'dark'}>
      <QueryClientProvider client={queryClient}>
        <LineKeeper />
        <Screens />
      </QueryClientProvider>
    </DarkContext>
  );
}
