export { SignedOutLayout as default } from '../../navigation/signed-out-layout';

export const unstable_settings = { anchor: 'sign-in' };
