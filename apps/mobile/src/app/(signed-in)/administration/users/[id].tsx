export { UserFormScreen as default } from '../../../../features/users/UserFormScreen';
