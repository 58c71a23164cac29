import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { phoneServices } from '@/lib/device';

registerRootComponent(createApp(process.env.EXPO_PUBLIC_API_URL ?? '', phoneServices()));
