/** Gives libraries with native parts the set-up that they provide for Jest. */
/* eslint-env jest */
import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import '../src/i18n/i18n';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The dropdown opens only once it has been told where it is.
View.prototype.measureInWindow = report => report(0, 0, 390, 52);
