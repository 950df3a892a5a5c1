export { AppErrorScreen as ErrorBoundary } from '../features/monitoring/ErrorScreen';
export { RootLayout as default } from '../features/navigation/RootLayout';
