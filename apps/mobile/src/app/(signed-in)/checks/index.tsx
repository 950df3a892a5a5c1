export { DayChecksScreen as default } from '../../../features/checks/DayChecksScreen';
