// This polyfill must load before uuid and @noble/hashes.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';
import { cameraPermission } from './src/adapters/cameraPermission';
import CameraView from './src/adapters/CameraView';
import { database } from './src/adapters/database';
import DatePicker from './src/adapters/DatePicker';
import { deviceInfo } from './src/adapters/deviceInfo';
import { networkStatus } from './src/adapters/networkStatus';
import { pdfExporter } from './src/adapters/pdfExporter';
import PdfView from './src/adapters/PdfView';
import { scanFeedback } from './src/adapters/scanFeedback';
import { secureStorage } from './src/adapters/secureStorage';
import { settingsStorage } from './src/adapters/settingsStorage';
import { wakeLock } from './src/adapters/wakeLock';

const adapters = {
  cameraPermission,
  CameraView,
  database,
  DatePicker,
  deviceInfo,
  networkStatus,
  pdfExporter,
  PdfView,
  scanFeedback,
  secureStorage,
  settingsStorage,
  wakeLock,
};

registerRootComponent(() => (
  <App adapters={adapters} serverUrl={process.env.EXPO_PUBLIC_SERVER_URL} />
));
