import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createStoreBilling } from './modules/store-billing';
import { createDeviceServices } from './src/store/deviceServices';

const services = createDeviceServices(createStoreBilling());

registerRootComponent(() => createElement(App, { services }));
