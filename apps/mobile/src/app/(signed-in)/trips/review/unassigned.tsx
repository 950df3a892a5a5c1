export { UnassignedTripsScreen as default } from '../../../../features/trips/review/UnassignedTripsScreen';
