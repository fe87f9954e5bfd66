export { RootLayout as default } from '@/features/shell/presentation/root-layout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/presentation/crash-screen';
