import type { Endpoint } from '@attendance/contract';

export type DownloadEndpoint = Endpoint & { download: true };

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}
