import '@/lib/intlPolyfills';
import '../../global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { previewServices } from './services';

registerRootComponent(() => <App services={previewServices} />);
