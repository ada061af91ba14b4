import { View } from 'react-native';

// The part of Reanimated that the app uses. The library's own mock imports all of its source, which takes a second
// per test file, and half a minute per platform to transform.

export default { View };

export const FadeInDown = { duration: () => FadeInDown };
