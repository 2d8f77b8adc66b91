import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    NewRequest:
      | {
          type?: 'annual' | 'sick' | 'overtime' | 'correction' | 'other';
          workDate?: string;
          requestId?: string;
          draftId?: string;
        }
      | undefined;
    RequestDetail: { id: string };
    Approvals: undefined;
    LeaveBalance: undefined;
    Notices: undefined;
    RequestsAdmin: undefined;
  }
}

export const requestsArea: Area = {};
