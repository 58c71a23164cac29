import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { phoneServices } from '@/lib/device';
import { buildSettings } from '@/lib/device/build-settings';

registerRootComponent(createApp(buildSettings.apiUrl, phoneServices()));
