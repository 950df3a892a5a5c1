export { CloseDayScreen as default } from '../../features/diary/CloseDayScreen';
