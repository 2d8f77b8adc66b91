import '@fontsource/noto-sans/latin-400.css';
import '@fontsource/noto-sans/latin-700.css';
import './kiosk.css';
import { createQueryClient } from '@attendance/client';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { restoreLanguage } from '../shell/language';
import { Pairing } from './Pairing';

restoreLanguage();

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={createQueryClient()}>
    <Pairing />
  </QueryClientProvider>,
);
