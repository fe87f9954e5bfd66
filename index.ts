import '@expo/metro-runtime';

import { createServices } from '@/create-services';
import { startApp } from '@/start-app';

// The default is where `npm start` listens.
const backendUrl =
  process.env.EXPO_PUBLIC_BACKEND_URL?.trim() || 'http://localhost:8787';

startApp(createServices(backendUrl));
