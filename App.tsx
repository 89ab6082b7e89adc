import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ConnectivityProvider } from './src/context/ConnectivityContext';
import { FeedbackProvider } from './src/context/FeedbackContext';
import { SessionProvider } from './src/context/SessionContext';
import './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { colors } from './src/theme';

export default function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ErrorBoundary>
          <ConnectivityProvider>
            <FeedbackProvider>
              <SessionProvider>
                <AppNavigator />
              </SessionProvider>
            </FeedbackProvider>
          </ConnectivityProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
