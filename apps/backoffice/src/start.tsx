import '@fontsource/noto-sans/latin-400.css';
import '@fontsource/noto-sans/latin-500.css';
import '@fontsource/noto-sans/latin-700.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './theme/global.css';
import { createQueryClient } from '@attendance/client';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { guardDoubleClicks } from './shell/double-clicks';
import { restoreLanguage } from './shell/language';
import { SessionGate } from './shell/SessionGate';
import { colourVariables, theme } from './theme/theme';

const nonce =
  document.querySelector<HTMLElement>('meta[property=csp-nonce]')?.nonce ?? '';
// The scroll lock behind Mantine's dialogs looks for the nonce under this name.
Object.assign(window, { __webpack_nonce__: nonce });
restoreLanguage();
guardDoubleClicks();

createRoot(document.getElementById('root') as HTMLElement).render(
  <MantineProvider
    theme={theme}
    cssVariablesResolver={colourVariables}
    defaultColorScheme="dark"
    getStyleNonce={() => nonce}
  >
    <QueryClientProvider client={createQueryClient()}>
      <BrowserRouter basename={import.meta.env.BASE_URL}>
        <SessionGate />
      </BrowserRouter>
    </QueryClientProvider>
    <Notifications position="bottom-right" className="no-print" />
  </MantineProvider>,
);
