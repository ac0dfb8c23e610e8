import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame';
import CrashCatcher from './src/components/CrashCatcher';
import { restoreLanguage } from './src/i18n';
import Root from './src/navigation/Root';
import { queryClient } from './src/services/queryClient';
import { resumeSession } from './src/services/session';
import { watchDevice } from './src/services/watchDevice';

export default function App(): ReactElement {
  useEffect(() => {
    void restoreLanguage().then(resumeSession, resumeSession);
    return watchDevice();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppFrame>
          <CrashCatcher>
            <Root />
          </CrashCatcher>
        </AppFrame>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
