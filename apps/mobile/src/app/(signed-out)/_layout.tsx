export { SignedOutLayout as default } from '../../features/navigation/SignedOutLayout';

export const unstable_settings = { anchor: 'sign-in' };
