export { DriversLogExportScreen as default } from '../../../features/trips/log/DriversLogExportScreen';
