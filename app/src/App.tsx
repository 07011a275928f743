import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { BodyEngine } from './components/body/BodyEngine';
import { BodyRehearsal } from './components/body/BodyRehearsal';
import { CrashNotice } from './components/shared/CrashNotice';
import { PhonePreferences } from './components/shared/PhonePreferences';
import { ToastHost } from './components/shared/ToastHost';
import { useKeepFresh } from './hooks/useKeepFresh';
import { themedStyles } from './hooks/usePalette';
import { usePushAlerts } from './hooks/usePushAlerts';
import { AppStack } from './navigation/AppStack';
import type { PushGateway } from './services/push/gateway';
import { store } from './store';
import { phoneGateway } from './sync/push/phoneGateway';
import { startStore } from './sync/start';

interface AppProps {
  gateway: PushGateway;
}

function Upkeep({ gateway }: AppProps): null {
  useKeepFresh();
  usePushAlerts(gateway);
  return null;
}

function LoadedApp({ gateway }: AppProps): ReactElement {
  const [isLoaded, setLoaded] = useState(false);
  const [isNavigable, setNavigable] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    startStore().then(() => setLoaded(true), showBoundary);
  }, [showBoundary]);

  return (
    <>
      {isLoaded && <AppStack onReady={() => setNavigable(true)} />}
      {isNavigable && <Upkeep gateway={gateway} />}
      {isNavigable && <BodyRehearsal />}
      <ToastHost />
    </>
  );
}

function AppSurface({ gateway }: AppProps): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <BodyEngine>
            <ErrorBoundary FallbackComponent={CrashNotice}>
              <LoadedApp gateway={gateway} />
            </ErrorBoundary>
          </BodyEngine>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({
  gateway = phoneGateway,
}: Partial<AppProps>): ReactElement {
  return (
    <PhonePreferences>
      <AppSurface gateway={gateway} />
    </PhonePreferences>
  );
}

const useStyles = themedStyles(palette => ({
  root: { flex: 1, backgroundColor: palette.page },
}));
