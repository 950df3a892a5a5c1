export { UnknownRouteScreen as default } from '../../features/navigation/UnknownRouteScreen';
