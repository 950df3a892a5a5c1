export { DriversLogScreen as default } from '../../../features/trips/log/DriversLogScreen';
