export { OdometerScreen as default } from '../../../features/trips/odometer/OdometerScreen';
