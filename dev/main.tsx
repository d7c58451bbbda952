import { createRoot } from 'react-dom/client';

import iconUrl from '../assets/icon/icon.svg';
import { App } from '../src/App';
import { createAppStore } from '../src/store/core/createAppStore';
import { loadLibrary } from '../src/store/core/loadLibrary';
import { emulatePressCancellation } from './emulatePressCancellation';
import { emulateScrollLock } from './emulateScrollLock';
import { saveRequestedSample } from './samples/saveRequestedSample';
import { createBrowserServices } from './services/createBrowserServices';
import { emulateTrackpadPan } from './services/emulateTrackpadPan';

document.querySelector('link[rel=icon]')!.setAttribute('href', iconUrl);
emulatePressCancellation();
emulateScrollLock();
emulateTrackpadPan();

const services = createBrowserServices();
await saveRequestedSample(services, location.search);

// A phone has its fonts at the first layout, so the preview waits for them too.
await Promise.all([...document.fonts].map((font) => font.load()));

const store = createAppStore(services);
void loadLibrary(store);
createRoot(document.getElementById('root')!).render(<App store={store} />);
