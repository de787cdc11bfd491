import { App } from '@rackmates/mobile/src/App';
import { createDeviceServices } from '@rackmates/mobile/src/services/deviceServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { Workbench } from '../panel/Workbench';
import { apiUrl } from './apiUrl';
import { createBrowserServices } from './browserServices';
import { SoleTab } from './SoleTab';
import { localBilling } from './standIns/localBilling';

if (Platform.OS === 'web') {
  const services = createBrowserServices();
  registerRootComponent(() => (
    <Workbench>
      <SoleTab>
        <App services={services} />
      </SoleTab>
    </Workbench>
  ));
} else {
  const services = { ...createDeviceServices(apiUrl), billing: localBilling };
  registerRootComponent(() => <App services={services} />);
}
