import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Whichdoor } from '@/Whichdoor';

import { PreviewPage } from './preview/PreviewPage';
import { createBrowserServices } from './preview/services';
import { readPreviewSetting } from './preview/settings';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with `npm run dev`.');
}

const services = createBrowserServices(apiUrl);
// PreviewPage loads this bundle again in a phone-sized iframe, where only the app is rendered.
const rendersAppOnly = window.parent !== window || readPreviewSetting('isPanelHidden');

registerRootComponent(() =>
  rendersAppOnly ? <Whichdoor services={services} /> : <PreviewPage services={services} />,
);
