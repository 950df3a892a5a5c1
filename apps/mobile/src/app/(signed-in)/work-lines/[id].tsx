export { WorkLineScreen as default } from '../../../features/work-book/WorkLineScreen';
