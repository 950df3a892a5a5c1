export { DeviationScreen as default } from '../../../../features/deviations/DeviationScreen';
