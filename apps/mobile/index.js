/** The phone's entry point: builds the real device services and hands them to the app. */
import 'expo';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { serverUrl } from './src/device/native/config';
import { createNativeDevice } from './src/device/native/nativeDevice';
import { createServices } from './src/services/services';

const services = createServices(createNativeDevice(), serverUrl);

function Surayomi() {
  return <App services={services} />;
}

AppRegistry.registerComponent('Surayomi', () => Surayomi);
