import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {LiveConnection} from './src/api/LiveConnection';
import {ConfirmProvider} from './src/components/ConfirmProvider';
import {Toasts} from './src/components/Toasts';
import type {Device} from './src/device/device';
import {DeviceContext} from './src/device/useDevice';
import {i18n} from './src/locales/i18n';
import {Navigation} from './src/navigation/Navigation';
import {openStore, type AppStore} from './src/store/store';
import {DoorProvider} from './src/sync/DoorProvider';

type Props = {device: Device};

export const App = ({device}: Props) => {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    openStore(device).then(setStore);
  }, [device]);
  if (!store) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceContext value={device}>
            <Provider store={store}>
              <LiveConnection />
              <ConfirmProvider>
                <DoorProvider>
                  <Navigation />
                </DoorProvider>
              </ConfirmProvider>
              <Toasts />
            </Provider>
          </DeviceContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
