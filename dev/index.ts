import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';

const DevApp = lazy(async () => {
  const { loadServices } =
    Platform.OS === 'web'
      ? await import('./entry/previewServices')
      : await import('./entry/phoneServices');
  const services = await loadServices();
  return { default: () => createElement(App, { services }) };
});

registerRootComponent(DevApp);
