import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    HelpChat: undefined;
    HelpInbox: undefined;
    Employees: undefined;
    EmployeeForm: { id?: string } | undefined;
    Branches: undefined;
    CompanySettings: undefined;
    DeletionRequests: undefined;
  }
}

export const peopleArea: Area = {};
