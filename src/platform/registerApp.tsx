import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';

const routeModules = require.context('../../app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeModules} />
      </ServicesContext>
    );
  }

  SplashScreen.preventAutoHideAsync().catch(services.reportError);
  registerRootComponent(App);
}
