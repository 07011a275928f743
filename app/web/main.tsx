/// <reference lib="dom" />
import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';

document.documentElement.lang = i18next.language;
createRoot(document.getElementById('root')!).render(<App />);
