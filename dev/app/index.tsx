import { App } from '@rackmates/mobile/src/App';
import { createDeviceServices } from '@rackmates/mobile/src/services/deviceServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { Workbench } from '../panel/Workbench';
import { apiUrl } from './apiUrl';
import { createBrowserServices } from './browserServices';
import { SoleTab } from './SoleTab';
import { localBilling } from './standIns/localBilling';

function startInBrowser() {
  const services = createBrowserServices();
  registerRootComponent(() => (
    <Workbench>
      <SoleTab>
        <App services={services} />
      </SoleTab>
    </Workbench>
  ));
}

function startOnPhone() {
  const services = { ...createDeviceServices(apiUrl), billing: localBilling };
  registerRootComponent(() => <App services={services} />);
}

// React Native Web throws and catches an error as it loads. With DevTools or Playwright attached, V8 then parses
// every function on the call stack again, so the bundle's top level must have returned by that time.
if (Platform.OS === 'web') queueMicrotask(startInBrowser);
else startOnPhone();
