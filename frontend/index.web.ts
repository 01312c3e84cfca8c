import 'expo-router/entry';
// Imported here, the first screen is in the first download. Everything else loads when it is opened.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';
