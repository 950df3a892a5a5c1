export { WorkBookExportScreen as default } from '../../../features/work-book/WorkBookExportScreen';
