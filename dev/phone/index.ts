import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { phoneServices } from '@/lib/device';

import { withLocalPush } from './local-push-channel';

const services = phoneServices();

registerRootComponent(
  createApp(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000', {
    ...services,
    push: withLocalPush(services.push),
  }),
);
