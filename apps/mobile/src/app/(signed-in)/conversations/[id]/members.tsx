export { MembersScreen as default } from '../../../../features/chat/MembersScreen';
