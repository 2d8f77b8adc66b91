import { useLanguage } from '@attendance/client';
import type { Wording } from '@attendance/contract';

/** Kept apart from the app's texts, so that no phone bundle holds them. */
const texts = {
  phone: ['The phone app', 'Aplikasi ponsel'],
  title: ['Simulated device', 'Perangkat simulasi'],
  intro: [
    'The real screens, on the real server. This panel stands in for what a phone would sense, so you can try to cheat.',
    'Layar asli, dengan server asli. Panel ini menggantikan sensor ponsel, jadi Anda bisa mencoba berbuat curang.',
  ],
  reset: ['Be honest again', 'Kembali jujur'],
  office: ['Open the back office', 'Buka back office'],
  language: ['Bahasa Indonesia', 'English'],

  location: ['Location', 'Lokasi'],
  locationHint: [
    'Then tap "My current location". A jump of over 1 km counts as impossible travel.',
    'Lalu ketuk tombol perbarui lokasi. Lompatan lebih dari 1 km dianggap perjalanan mustahil.',
  ],
  distance: ['Distance from the branch', 'Jarak dari cabang'],
  accuracy: ['GPS accuracy', 'Akurasi GPS'],
  gps: ['GPS', 'GPS'],
  on: ['On', 'Aktif'],
  switched_off: ['Off', 'Mati'],
  timeout: ['No signal', 'Tanpa sinyal'],
  mocked: ['A fake-GPS app is running', 'Aplikasi GPS palsu aktif'],

  time: ['Time and network', 'Waktu dan jaringan'],
  timeZone: ['Time zone', 'Zona waktu'],
  branchZone: ["The branch's", 'Ikut cabang'],
  clock: ["The phone's clock", 'Jam ponsel'],
  right: ['Right', 'Tepat'],
  minutes: ['min', 'mnt'],
  online: ['Connected to the network', 'Terhubung ke jaringan'],

  biometrics: ['Biometrics', 'Biometrik'],
  sensor: ['Sensor', 'Sensor'],
  fingerprint: ['Fingerprint', 'Sidik jari'],
  face: ['Face', 'Wajah'],
  either: ['Either', 'Keduanya'],
  none: ['None', 'Tidak ada'],
  result: ['The next prompt is', 'Pindaian berikutnya'],
  success: ['Accepted', 'Diterima'],
  cancelled: ['Cancelled', 'Dibatalkan'],
  failed: ['Locked out', 'Terkunci'],
  addFinger: ['Add a new finger', 'Tambah sidik jari baru'],
  fingers: ['Fingers on this phone:', 'Sidik jari di ponsel ini:'],

  permissions: ['Permissions', 'Izin'],
  camera: ['Camera', 'Kamera'],
  askable: ['Not asked', 'Belum diminta'],
  granted: ['Allowed', 'Diizinkan'],
  approximate: ['Approximate', 'Perkiraan'],
  blocked: ['Denied', 'Ditolak'],

  device: ['Device', 'Perangkat'],
  deviceHint: [
    'Sign in on the second phone, then come back: the first is signed out.',
    'Masuk di ponsel kedua, lalu kembali: ponsel pertama otomatis keluar.',
  ],
  inHand: ['In your hand', 'Yang dipegang'],
  firstPhone: ['First phone', 'Ponsel pertama'],
  secondPhone: ['Second phone', 'Ponsel kedua'],
  rooted: ['The phone is rooted', 'Ponsel sudah di-root'],

  terminal: ['Attendance terminal', 'Mesin absensi'],
  terminalHint: [
    'A scan within 2 minutes of your last punch merges into it. An unknown PIN is held for HR.',
    'Pindaian dalam 2 menit setelah absen terakhir digabungkan. PIN tak dikenal ditahan untuk HRD.',
  ],
  scan: ['Scan my finger', 'Pindai jari saya'],
  scanStranger: ['Scan an unknown PIN', 'Pindai PIN tak dikenal'],
  signInFirst: [
    'Sign in on the phone first.',
    'Masuk di ponsel terlebih dahulu.',
  ],
} as const satisfies Record<string, Wording>;

export type TextKey = keyof typeof texts;

export function usePanelText(): (key: TextKey) => string {
  const column = useLanguage() === 'id' ? 1 : 0;
  return key => texts[key][column];
}
