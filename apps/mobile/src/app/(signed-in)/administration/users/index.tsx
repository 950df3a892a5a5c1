export { UserAdminScreen as default } from '../../../../features/users/UserAdminScreen';
