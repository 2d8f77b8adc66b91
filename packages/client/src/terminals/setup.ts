import type { TerminalDetail } from '@attendance/contract';
import { HOUR, zoneLabel, zoneOffset } from '@attendance/rules';
import { i18n } from '../i18n';

export interface TerminalSetup {
  where: string;
  settings: [label: string, value: string][];
  cautions: string[];
  /** Where it has a secret that HR can replace. */
  renewal?: { title: string; message: string };
}

function kioskSetup({ pairing, server }: TerminalDetail): TerminalSetup {
  const { paired, code } = pairing ?? {};
  const { host, port, https } = server;
  const { t } = i18n;
  const origin = `${https ? 'https' : 'http'}://${host}${port === (https ? 443 : 80) ? '' : `:${port}`}`;
  return {
    where: t('terminals.setup.kiosk'),
    settings: [
      [t('terminals.setup.path'), `${origin}/kiosk/`],
      code
        ? [t('terminals.kiosk.code'), `${code.slice(0, 5)} ${code.slice(5)}`]
        : [
            t('common.status'),
            t(`terminals.kiosk.${paired ? 'paired' : 'unpaired'}`),
          ],
    ],
    cautions: [
      ...(code ? [t('terminals.kiosk.codeHint')] : []),
      ...(https ? [] : [t('terminals.kiosk.needsHttps')]),
    ],
    renewal: {
      title: t(`terminals.kiosk.${paired ? 'revoke' : 'renew'}`),
      message: t('terminals.kiosk.renewHint'),
    },
  };
}

/** What the installer types into a terminal, in the order of its own menu. */
export function terminalSetup(terminal: TerminalDetail): TerminalSetup {
  const { t } = i18n;
  const { kind, timeZone, pushPath = '' } = terminal;
  if (kind === 'kiosk') return kioskSetup(terminal);
  const { host, port, https } = terminal.server;
  const server: TerminalSetup['settings'] = [
    [t('terminals.setup.host'), host],
    [t('terminals.setup.port'), String(port)],
    [
      t('terminals.setup.https'),
      t(https ? 'terminals.setup.on' : 'terminals.setup.off'),
    ],
  ];
  const zone: [string, string] = [
    t('terminals.setup.zone'),
    `GMT+${zoneOffset(timeZone) / HOUR} (${zoneLabel(timeZone)})`,
  ];
  const settings: Record<typeof kind, TerminalSetup['settings']> = {
    zkteco: [[t('terminals.setup.mode'), 'ADMS'], ...server],
    fingerspot: [...server, zone],
    hikvision: [...server, [t('terminals.setup.path'), pushPath], zone],
    generic: [
      [
        t('terminals.setup.path'),
        `${https ? 'https' : 'http'}://${host}:${port}${pushPath}`,
      ],
      [
        t('terminals.setup.body'),
        '{"pin": "1042", "time": "2027-03-01 07:58:11"}',
      ],
    ],
  };
  const cautions = [
    /^(localhost|127\.[\d.]+|\[::1\])$/.test(host) &&
      t('terminals.setup.loopback', { host }),
    https && kind !== 'generic' && t('terminals.setup.oldTls'),
    pushPath !== '' && t('terminals.setup.secret'),
  ];
  return {
    where: t(`terminals.setup.${kind}`),
    settings: settings[kind],
    cautions: cautions.filter(caution => caution !== false),
    ...(pushPath !== '' && {
      renewal: {
        title: t('terminals.setup.renew'),
        message: t('terminals.setup.renewHint'),
      },
    }),
  };
}
