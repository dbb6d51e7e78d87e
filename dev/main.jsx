import './preview.css';
import './reactNativeWebShims';
import { createRoot } from 'react-dom/client';
import App from '../App';
import iconUrl from '../assets/icon.svg';
import { createAppRuntime } from '../src/store/createAppRuntime';
import { registerNotificationActions } from '../src/store/registerNotificationActions';
import { applyUrlScenario } from './applyUrlScenario';
import { createPreviewControls } from './createPreviewControls';
import { createPreviewServices } from './createPreviewServices';
import DevPanel from './panel/DevPanel';

document.querySelector('link[rel=icon]').href = iconUrl;

const services = createPreviewServices();
const controls = createPreviewControls(services);
await applyUrlScenario(services, controls);

// Playwright changes the fake services through this object.
globalThis.previewControls = controls;

const runtime = createAppRuntime(services);
registerNotificationActions(runtime);

createRoot(document.getElementById('app')).render(<App runtime={runtime} />);
createRoot(document.getElementById('panel')).render(
  <DevPanel controls={controls} />,
);
