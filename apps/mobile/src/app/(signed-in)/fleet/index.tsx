export { FleetScreen as default } from '../../../features/assets/FleetScreen';
