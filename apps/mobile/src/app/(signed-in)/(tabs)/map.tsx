export { MapScreen as default } from '../../../features/positions/live/MapScreen';
