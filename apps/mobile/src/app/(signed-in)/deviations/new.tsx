export { NewDeviationScreen as default } from '../../../features/deviations/NewDeviationScreen';
