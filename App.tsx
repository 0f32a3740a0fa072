import { useLayoutEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './src/components/ToastHost';
import { i18n } from './src/i18n';
import { RootNavigator, type WelcomeFooterRenderer } from './src/navigation/RootNavigator';
import { WaitingDialog } from './src/screens/overlays/WaitingDialog';
import { RecoveryBoundary } from './src/screens/recovery/RecoveryBoundary';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { type AppStore, selectLanguage, useAppSelector } from './src/store';
import { useIsDarkScheme } from './src/theme';

type Props = {
  services: Services;
  /** Created once per process: Android mounts `App` again whenever it recreates the activity. */
  store: AppStore;
  renderWelcomeFooter?: WelcomeFooterRenderer;
};

export function App({ services, store, renderWelcomeFooter }: Props) {
  const isDarkScheme = useIsDarkScheme();
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <LanguageBinding />
              <StatusBar barStyle={isDarkScheme ? 'light-content' : 'dark-content'} />
              <RecoveryBoundary>
                <RootNavigator renderWelcomeFooter={renderWelcomeFooter} />
                <ToastHost />
                <WaitingDialog />
              </RecoveryBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

/** Applies the member's language to i18next. */
function LanguageBinding() {
  const language = useAppSelector(selectLanguage);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  return null;
}
