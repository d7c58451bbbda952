import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import { createBrowserServices } from './services/createBrowserServices';

// BottomSheetTextInput calls this on blur; react-native-web has it only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const services = createBrowserServices();

// A phone has its fonts at the first layout, so the preview waits for them too.
await Promise.all([...document.fonts].map((font) => font.load()));

createRoot(document.getElementById('root')!).render(<App services={services} />);
