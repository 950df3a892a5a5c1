export { CheckFormScreen as default } from '../../../features/checks/CheckFormScreen';
