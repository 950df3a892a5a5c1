export { KnownPlaceListScreen as default } from '../../../features/trips/known-places/KnownPlaceListScreen';
