export { SignedInLayout as default } from '../../navigation/signed-in-layout';

export const unstable_settings = { anchor: '(tabs)' };
