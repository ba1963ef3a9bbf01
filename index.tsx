import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from './src/App';
import { createServices } from './src/services/createServices';
import { createDevicePlatform } from './src/services/device/createDevicePlatform';
import { DeviceDateField } from './src/services/device/DeviceDateField';

// Outside React, because Android can recreate the activity while a radio is connected.
const services = createServices(createDevicePlatform());

registerRootComponent(function PhoneApp(): ReactNode {
  return <App services={services} DateField={DeviceDateField} />;
});
