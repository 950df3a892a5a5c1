export { MyDayScreen as default } from '../../../features/my-day/MyDayScreen';
