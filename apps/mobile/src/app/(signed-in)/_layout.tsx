import { RouteErrorScreen } from '../../features/monitoring/ErrorScreen';

export { SignedInLayout as default } from '../../features/navigation/SignedInLayout';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: RouteErrorScreen };
