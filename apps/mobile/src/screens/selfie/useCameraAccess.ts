import { useCallback, useEffect, useState } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import {
  checkCameraPermission,
  requestCameraPermission,
  type PermissionState,
} from '../../services/permissions';

/** Asks for the camera, and notices when it is allowed in Settings. Undefined until the system has answered. */
export function useCameraAccess(): [PermissionState | undefined, () => void] {
  const [permission, setPermission] = useState<PermissionState>();
  const ask = useCallback(
    () => void requestCameraPermission().then(setPermission),
    [],
  );
  useEffect(ask, [ask]);
  useOnForeground(async () => {
    // Android's check cannot tell "blocked" from "askable", so only a grant is news.
    if ((await checkCameraPermission()) === 'granted') setPermission('granted');
  });
  return [permission, ask];
}
