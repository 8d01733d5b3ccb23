import type { ApiClient } from '../client';
import type { Schemas } from '../types';

export function fetchHealth(api: ApiClient): Promise<Schemas['Health']> {
  return api.requestAnonymously({ url: '/health' });
}
