import axios, { AxiosError } from 'axios';
import { flushSync } from 'react-dom';
import { createFakeAdapters } from '../../fakes/fakeAdapters.mjs';
import {
  addDeviceSettingsListener,
  loadDeviceSettings,
} from '../deviceSettings';
import { openBrowserDatabase } from './browserDatabase';
import BrowserDatePicker from './BrowserDatePicker';
import { createBrowserPdfExporter } from './browserPdfExporter';
import { browserScanFeedback } from './browserScanFeedback';
import { createBrowserStorage } from './browserStorage';
import DocumentFrame from './DocumentFrame';
import { convertTerminatorKeys, typeLabel } from './keyboardWedge';
import { createPreviewCamera } from './previewCamera';
import { suppressClickAfterDrag } from './touchEmulation';
import './phone.css';

// Each browser profile is one device, so it binds one terminal code.
function getDeviceId() {
  localStorage.deviceId ??= crypto.randomUUID();
  return localStorage.deviceId;
}

function blockRequestsWhileOffline() {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = async config => {
    if (!loadDeviceSettings().isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  };
}

function applyDeviceSettings({ networkStatus, cameraPermission }) {
  const { isOnline, hasCameraPermission } = loadDeviceSettings();
  networkStatus.setOnline(isOnline);
  cameraPermission.status = hasCameraPermission ? 'granted' : 'blocked';
}

// Changing a system setting sends the app to the background and back, after
// which it checks the permission again. AppState reads visibilityState.
function simulateAppSwitch() {
  const emitChange = () =>
    flushSync(() => document.dispatchEvent(new Event('visibilitychange')));
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  emitChange();
  delete document.visibilityState;
  emitChange();
}

/**
 * Creates App's `adapters` prop for a browser, and `readersBySource`: functions
 * that take a label and return whether the app received it.
 */
export async function createPreviewDevice() {
  const database = await openBrowserDatabase();
  const pdfExporter = createBrowserPdfExporter();
  const { CameraView, showLabel } = createPreviewCamera();

  function PdfView({ filePath, onLoad }) {
    const { html, paper } = pdfExporter.getDocument(filePath);
    return (
      <DocumentFrame key={filePath} html={html} paper={paper} onLoad={onLoad} />
    );
  }

  const adapters = {
    ...createFakeAdapters({ database, deviceId: getDeviceId() }),
    secureStorage: createBrowserStorage('secure'),
    settingsStorage: createBrowserStorage('settings'),
    scanFeedback: browserScanFeedback,
    DatePicker: BrowserDatePicker,
    pdfExporter,
    CameraView,
    PdfView,
  };

  convertTerminatorKeys();
  suppressClickAfterDrag();
  blockRequestsWhileOffline();
  applyDeviceSettings(adapters);
  addDeviceSettingsListener(() => {
    applyDeviceSettings(adapters);
    simulateAppSwitch();
  });
  return {
    adapters,
    readersBySource: { camera: showLabel, bluetooth: typeLabel },
  };
}
