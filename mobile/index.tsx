import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the address of your server.');

const services = createDeviceServices(apiUrl);

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
