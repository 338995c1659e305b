import { registerRootComponent } from 'expo';
import App from '../../App';
import { loadFonts } from './fonts';
import PreviewPage from './page/PreviewPage';
import { createPreviewDevice } from './phone/previewDevice';

async function registerPhone() {
  const { adapters, readersBySource } = await createPreviewDevice();
  window.readersBySource = readersBySource;
  registerRootComponent(() => (
    <App adapters={adapters} serverUrl={process.env.EXPO_PUBLIC_SERVER_URL} />
  ));
}

// PreviewPage loads this bundle again in an iframe with `?phone`, so that the
// app's dialogs and window dimensions are those of a phone.
async function main() {
  await loadFonts();
  if (new URLSearchParams(window.location.search).has('phone')) {
    await registerPhone();
  } else {
    registerRootComponent(PreviewPage);
  }
}

main();
