export { CrashScreen as ErrorBoundary } from '@/features/shell/Fallbacks';
export { RootLayout as default } from '@/features/shell/RootLayout';
