import 'expo-router/entry';
import '@/locales/i18n';
// The system can wake the app for a fix with no screen mounted, so the task is defined here.
import '@/features/races/backgroundTask';
