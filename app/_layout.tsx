import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertHost } from '../src/components/alerts/AlertHost';
import { AppProviders } from '../src/components/app/AppProviders';
import { useAuthentication } from '../src/hooks/account/useAccount';

/** Puts Home under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

// A native modal would cover the in-app alert banner, so these screens only animate like one.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

// From iOS 26, a drag to the right anywhere on a screen goes back, even on a chart or a map.
const DRAGGABLE_CONTENT_OPTIONS = { fullScreenGestureEnabled: false };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}

function RootStack(): ReactElement {
  const isSignedIn = useAuthentication().account.status === 'signedIn';
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="session/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="session/setup" />
          <Stack.Screen name="session/live" options={MODAL_OPTIONS} />
          <Stack.Screen name="session/[id]" />
          <Stack.Screen name="session/edit" options={MODAL_OPTIONS} />
          <Stack.Screen name="catch/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="catch/[id]" />
          <Stack.Screen name="catch/edit" options={MODAL_OPTIONS} />
          <Stack.Screen name="forecast" options={DRAGGABLE_CONTENT_OPTIONS} />
          <Stack.Screen name="spot/[id]" />
          <Stack.Screen name="spot/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="spot/edit" options={MODAL_OPTIONS} />
          <Stack.Screen name="spot/pick" options={DRAGGABLE_CONTENT_OPTIONS} />
          <Stack.Screen name="settings/index" />
          <Stack.Screen name="settings/sign-in" />
          <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
          <Stack.Screen name="legal/terms" />
          <Stack.Screen name="legal/privacy" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" />
          <Stack.Screen name="(auth)/verify" />
        </Stack.Protected>
      </Stack>
      {isSignedIn && <AlertHost />}
    </>
  );
}
