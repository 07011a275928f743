/// <reference lib="dom" />

import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { currentLocale } from '../src/i18n';

document.documentElement.lang = currentLocale();
createRoot(document.getElementById('root')!).render(<App />);
