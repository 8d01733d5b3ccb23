import type { AxiosRequestConfig } from 'axios';

import type { Reconciliation } from './reconciliations';

/** The server sends nothing until it has built the whole archive. */
const AUDIT_EXPORT_TIMEOUT_MS = 300_000;

export function buildAuditExportRequest(
  params: Pick<Reconciliation, 'companyId' | 'fiscalYear' | 'period'>,
): AxiosRequestConfig {
  return { url: '/audit-export', params, timeout: AUDIT_EXPORT_TIMEOUT_MS };
}
