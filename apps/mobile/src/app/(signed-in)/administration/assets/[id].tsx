export { AssetFormScreen as default } from '../../../../features/assets/AssetFormScreen';
