export { AssetAdminScreen as default } from '../../../../features/assets/AssetAdminScreen';
