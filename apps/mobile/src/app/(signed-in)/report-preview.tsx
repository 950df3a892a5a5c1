export { ReportPreviewScreen as default } from '../../features/reports/ReportPreviewScreen';
