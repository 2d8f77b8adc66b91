import { currentLanguage } from '@attendance/client';
import { noticeText } from '@attendance/contract';
import { useEffect } from 'react';
import { toast } from '../components';
import { deviceId } from '../services/device';
import { pushGateway } from './push-gateway';

/** Shows each notice as it arrives. The inbox keeps those that came while the app was closed. */
export function useInAppNotices(): void {
  useEffect(() => {
    void deviceId().then(id => pushGateway.register(id));
    return pushGateway.onMessage(notice =>
      toast(noticeText(notice, currentLanguage()), 'neutral'),
    );
  }, []);
}
