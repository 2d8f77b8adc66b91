import type { Punch } from '@attendance/contract';
import Camera from 'lucide-react-native/icons/camera';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Tablet from 'lucide-react-native/icons/tablet';
import type { Glyph } from '../components/texts/Icon';

export const METHOD_ICONS: Record<Punch['method'], Glyph> = {
  fingerprint: FingerprintPattern,
  face: ScanFace,
  selfie: Camera,
  terminal: Tablet,
};
