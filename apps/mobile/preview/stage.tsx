import { i18n } from '@attendance/client';
import { createRoot } from 'react-dom/client';
import { deviceLanguage } from '../src/services/device';
import { hideSplash } from '../src/services/splash';
import { Stage } from './panel/Stage';
import './panel/stage.css';

void i18n.changeLanguage(deviceLanguage());
createRoot(document.getElementById('root') as HTMLElement).render(<Stage />);
void hideSplash();
