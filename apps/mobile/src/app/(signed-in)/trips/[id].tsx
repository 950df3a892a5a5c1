export { TripScreen as default } from '../../../features/trips/editing/TripScreen';
