/** Only the phone's Settings can change `blocked`. Android reports it from a request, never from a check. */
export type PermissionState = 'granted' | 'askable' | 'blocked';
export type LocationPermission = PermissionState | 'approximate';
