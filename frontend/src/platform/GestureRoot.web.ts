// The web's gestures are React Native's own, which keeps two large libraries out of its first screen.
export { View as GestureRoot } from 'react-native';
