import { accountDeletionEndpoints } from './account-deletion';
import { accountEndpoints } from './accounts';
import { applicationEndpoints } from './applications';
import { approvalEndpoints } from './approvals';
import { assignmentEndpoints } from './assignments';
import { companyEndpoints } from './companies';
import { emptyReadEndpoints } from './empty-reads';
import { entryEndpoints } from './entries';
import { eventEndpoints } from './events';
import { fileEndpoints } from './files';
import { homeEndpoints } from './home';
import { importEndpoints } from './imports';
import { jobEndpoints } from './jobs';
import { messageEndpoints } from './messages';
import { moderationEndpoints } from './moderation';
import { newsEndpoints } from './news';
import { noticeEndpoints } from './notices';
import { payrollEndpoints } from './payroll';
import { pipelineEndpoints } from './pipeline';
import { poolEndpoints } from './pools';
import { profileEndpoints } from './profiles';
import { redeploymentEndpoints } from './redeployment';
import { reportEndpoints } from './reports';
import { searchEndpoints } from './search';

export const ENDPOINTS = [
  ...accountDeletionEndpoints,
  ...accountEndpoints,
  ...applicationEndpoints,
  ...approvalEndpoints,
  ...assignmentEndpoints,
  ...companyEndpoints,
  ...emptyReadEndpoints,
  ...entryEndpoints,
  ...eventEndpoints,
  ...fileEndpoints,
  ...homeEndpoints,
  ...importEndpoints,
  ...jobEndpoints,
  ...messageEndpoints,
  ...moderationEndpoints,
  ...newsEndpoints,
  ...noticeEndpoints,
  ...payrollEndpoints,
  ...pipelineEndpoints,
  ...poolEndpoints,
  ...profileEndpoints,
  ...redeploymentEndpoints,
  ...reportEndpoints,
  ...searchEndpoints,
];
