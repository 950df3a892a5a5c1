export { NewIngestTokenScreen as default } from '../../../../features/positions/trackers/NewIngestTokenScreen';
