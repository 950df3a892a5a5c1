export { WorkTotalsScreen as default } from '../../../features/work-book/WorkTotalsScreen';
