export { TripReviewScreen as default } from '../../../../features/trips/review/TripReviewScreen';
