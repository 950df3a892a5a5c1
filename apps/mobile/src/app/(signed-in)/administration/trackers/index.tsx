export { TrackersScreen as default } from '../../../../features/positions/trackers/TrackersScreen';
