import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import '../src/i18n';
import { ServicesContext } from '../src/services/ServicesContext';
import { createTestApp, flushPromises, type TestAppOptions } from './testApp';

/** Renders `element` inside the app's providers, with the real store on fake services. */
export async function renderWithApp(element: ReactElement, options?: TestAppOptions) {
  const app = await createTestApp(options);

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={app.services}>
        <Provider store={app.store}>
          <GestureHandlerRootView>
            <NavigationContainer>{children}</NavigationContainer>
          </GestureHandlerRootView>
        </Provider>
      </ServicesContext>
    );
  }

  render(element, { wrapper: Providers });
  await act(flushPromises);
  return app;
}
