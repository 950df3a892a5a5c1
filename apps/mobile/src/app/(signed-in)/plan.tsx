export { PlanDayScreen as default } from '../../features/planning/PlanDayScreen';
