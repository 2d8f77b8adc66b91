import { i18n } from '@attendance/client';
import { createRoot } from 'react-dom/client';
import App from '../App';

export function showApp(): void {
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  createRoot(document.getElementById('root') as HTMLElement).render(<App />);
}
