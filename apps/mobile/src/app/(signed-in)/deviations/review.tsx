export { DeviationReviewScreen as default } from '../../../features/deviations/DeviationReviewScreen';
