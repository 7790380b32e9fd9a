/** The settings compiled into this build from `.env`. */
import Config from 'react-native-config';

import { parseServerUrl } from '../serverUrl';

export const serverUrl = parseServerUrl(Config.SERVER_URL, {
  allowHttp: __DEV__,
});
