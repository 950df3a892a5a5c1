export { AssetScreen as default } from '../../../../features/assets/AssetScreen';
