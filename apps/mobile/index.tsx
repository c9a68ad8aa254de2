import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { createDeviceServices } from '@/services/device-services';
import { readSettings } from '@/settings';

registerRootComponent(createApp(createDeviceServices(readSettings())));
