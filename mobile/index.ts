import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { defineBackgroundTask } from '@/device/backgroundTask';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = createDeviceServices();

defineBackgroundTask(services.runBackgroundTask);
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
