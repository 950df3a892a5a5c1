export { DeletionRequestsScreen as default } from '../../../features/account/DeletionRequestsScreen';
