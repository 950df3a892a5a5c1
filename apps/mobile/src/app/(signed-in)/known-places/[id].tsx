export { KnownPlaceScreen as default } from '../../../features/trips/known-places/KnownPlaceScreen';
