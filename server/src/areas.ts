import { accountsArea } from './accounts/routes';
import { applicationsArea } from './applications/routes';
import { approvalsArea } from './approvals/routes';
import { assignmentsArea } from './assignments/routes';
import { companiesArea } from './companies/routes';
import { entriesArea } from './entries/routes';
import { eventsArea } from './events/routes';
import { filesArea } from './files/routes';
import { homeArea } from './home/routes';
import { importsArea } from './imports/routes';
import { jobsArea } from './jobs/routes';
import { messagesArea } from './messages/routes';
import { newsArea } from './news/routes';
import { noticesArea } from './notices/routes';
import { createOperationsArea } from './operations/routes';
import { payrollArea } from './payroll/routes';
import { pipelineArea } from './pipeline/routes';
import type { Area } from './platform/area';
import { poolsArea } from './pools/routes';
import { profilesArea } from './profiles/routes';
import { redeploymentArea } from './redeployment/routes';
import { reportsArea } from './reports/routes';
import { searchArea } from './search/routes';

export const areas: Area[] = [
  accountsArea,
  applicationsArea,
  approvalsArea,
  assignmentsArea,
  companiesArea,
  entriesArea,
  eventsArea,
  filesArea,
  homeArea,
  importsArea,
  jobsArea,
  messagesArea,
  newsArea,
  noticesArea,
  createOperationsArea(() => areas),
  payrollArea,
  pipelineArea,
  poolsArea,
  profilesArea,
  redeploymentArea,
  reportsArea,
  searchArea,
];
