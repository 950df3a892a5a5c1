export { AssetChecksScreen as default } from '../../../../features/checks/AssetChecksScreen';
