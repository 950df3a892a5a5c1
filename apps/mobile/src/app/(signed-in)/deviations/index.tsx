export { DeviationListScreen as default } from '../../../features/deviations/DeviationListScreen';
