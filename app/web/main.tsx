/// <reference lib="dom" />

import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { currentLocale } from '../src/i18n';
import { notifier } from '../src/services/push/notifier';
import { rereadDurableState } from '../src/store/persistence';
import { reportTap } from '../src/sync/push/taps';

notifier.watchTaps(reportTap);
window.addEventListener('storage', rereadDurableState);
document.documentElement.lang = currentLocale();
createRoot(document.getElementById('root')!).render(<App />);
