export { UserListScreen as default } from '../../../../features/users/UserListScreen';
