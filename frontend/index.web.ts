import 'expo-router/entry';
import { ctx as routes } from 'expo-router/_ctx';
import { setScreenLoader } from '@/platform/offline.web';
// Imported here, the first screen is in the first download. The others follow when it is up.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';

setScreenLoader(() => Promise.all(routes.keys().map((route) => routes(route))));
