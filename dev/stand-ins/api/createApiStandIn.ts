import { ApiStandIn } from './apiStandIn';
import { registerAttachmentRoutes } from './attachments';
import { registerAuthRoutes } from './auth';
import { registerCompanyRoutes } from './companies';
import { registerReconciliationRoutes } from './reconciliations';
import { registerVarianceRoutes } from './variances';

/** Returns the stand-in with every feature's routes, and each feature's mutable records as a property. */
export function createApiStandIn() {
  const api = new ApiStandIn();
  api.addPublicRoute('GET', '/health', () => ({ status: 'ok' }));
  registerAuthRoutes(api);
  const reconciliations = registerReconciliationRoutes(api);
  return Object.assign(api, {
    attachments: registerAttachmentRoutes(api, reconciliations),
    companies: registerCompanyRoutes(api),
    reconciliations,
    variances: registerVarianceRoutes(api, reconciliations),
  });
}
