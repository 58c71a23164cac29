import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { phoneServices } from '@/lib/device';

registerRootComponent(
  createApp(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000', phoneServices()),
);
