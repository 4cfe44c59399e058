import './i18n';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './src/context/SessionContext';
import { AppFrame } from './src/navigation/AppFrame';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SessionProvider>
          <AppFrame />
        </SessionProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
