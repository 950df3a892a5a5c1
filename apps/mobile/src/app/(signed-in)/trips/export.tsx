export { ExportScreen as default } from '../../../features/trips/log/ExportScreen';
