export { EditDeviationScreen as default } from '../../../../features/deviations/EditDeviationScreen';
