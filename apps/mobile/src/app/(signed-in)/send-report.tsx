export { SendReportScreen as default } from '../../features/reports/SendReportScreen';
