import { registerRootComponent } from 'expo';

import { readBuildSettings } from './src/adapters/build-settings';
import { createDeviceServices } from './src/adapters/device-services';
import { Root } from './src/root';

const { serverUrl, ...legalLinks } = readBuildSettings();
const services = createDeviceServices(serverUrl, legalLinks);

registerRootComponent(() => <Root services={services} />);
