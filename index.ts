import './src/lib/polyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from './App';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { initializeSentry, reportError } from './src/lib/sentry';

initializeSentry(process.env.EXPO_PUBLIC_SENTRY_DSN);
preventAutoHideAsync().catch(reportError);

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));
