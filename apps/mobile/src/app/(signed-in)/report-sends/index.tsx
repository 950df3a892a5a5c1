export { ReportSendListScreen as default } from '../../../features/reports/ReportSendListScreen';
