export { SentReportScreen as default } from '../../../features/reports/SentReportScreen';
