import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { phoneServices } from '@/lib/device';
import { buildSettings } from '@/lib/device/build-settings';

import { withLocalPush } from './local-push-channel';

const services = phoneServices();

registerRootComponent(
  createApp(buildSettings.apiUrl, {
    ...services,
    push: withLocalPush(services.push),
  }),
);
