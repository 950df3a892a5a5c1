export { JobFormScreen as default } from '../../../features/planning/JobFormScreen';
