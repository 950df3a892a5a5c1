export { ScheduleScreen as default } from '../../features/planning/ScheduleScreen';
