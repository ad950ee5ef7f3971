import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createDeviceServices } from './src/modules/device';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} onReady={SplashScreen.hide} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
