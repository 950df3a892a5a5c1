export { IngestTokensScreen as default } from '../../../../features/positions/trackers/IngestTokensScreen';
