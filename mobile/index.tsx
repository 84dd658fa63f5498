import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/device/expo/services';
import { Whichdoor } from '@/Whichdoor';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Whichdoor server.');

const services = createDeviceServices(apiUrl);

registerRootComponent(() => <Whichdoor services={services} />);
