/** Hands a test the Node device. Its SQLite is an ES module, which cannot be loaded inside Jest's sandbox. */
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

const support = name =>
  tsImport(`../../../../test/support/${name}.ts`, import.meta.url);

export default class WithTestDevice extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    await (await support('prepareDictionary')).setup();
    const { createTestDevice } = await support('testDevice');
    this.global.createTestDevice = createTestDevice;
  }
}
