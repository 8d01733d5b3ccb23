import { ApiStandIn } from './apiStandIn';
import { registerAttachmentRoutes } from './attachments';
import { registerAuthRoutes } from './auth';
import { registerCompanyRoutes } from './companies';
import { registerConversationRoutes } from './conversations';
import { registerMatchingRoutes } from './matching';
import { registerReconciliationRoutes } from './reconciliations';
import { registerVarianceRoutes } from './variances';

/** Returns the stand-in with every feature's routes, and each feature's mutable records as a property. */
export function createApiStandIn() {
  const api = new ApiStandIn();
  api.addPublicRoute('GET', '/health', () => ({ status: 'ok' }));
  registerAuthRoutes(api);
  const reconciliations = registerReconciliationRoutes(api);
  const attachments = registerAttachmentRoutes(api, reconciliations);
  return Object.assign(api, {
    attachments,
    conversations: registerConversationRoutes(api, attachments),
    companies: registerCompanyRoutes(api),
    proposal: registerMatchingRoutes(api, reconciliations),
    reconciliations,
    variances: registerVarianceRoutes(api, reconciliations),
  });
}
