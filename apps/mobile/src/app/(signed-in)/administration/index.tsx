export { AdministrationScreen as default } from '../../../features/navigation/AdministrationScreen';
