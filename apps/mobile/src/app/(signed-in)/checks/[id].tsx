export { CheckScreen as default } from '../../../features/checks/CheckScreen';
