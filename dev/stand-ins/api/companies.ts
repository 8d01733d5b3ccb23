import type { ApiStandIn } from './apiStandIn';
import { cloneJson, COMPANIES } from './fixtures';

/** Returns the served companies, which a test can change. */
export function registerCompanyRoutes(api: ApiStandIn): typeof COMPANIES {
  const companies = cloneJson(COMPANIES);
  api.addRoute('GET', '/companies', ({ user }) =>
    Object.values(companies).filter(company =>
      user.companyIds.includes(company.id),
    ),
  );
  return companies;
}
