export { ReviewedLogScreen as default } from '../../../../features/trips/review/ReviewedLogScreen';
