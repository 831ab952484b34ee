import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { loadDemoJournal } from '../demo/loadDemoJournal';

import { createBrowserServices } from './createBrowserServices';

const services = createBrowserServices();

if (new URLSearchParams(window.location.search).has('demo')) {
  await loadDemoJournal(services);
  // Otherwise a reload after signing out would load the demo again.
  window.history.replaceState(null, '', '/');
}

// A phone has its fonts offline; a browser would fetch each on first use.
document.fonts.forEach(font => font.load());

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} />,
);
