import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = createDeviceServices();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
