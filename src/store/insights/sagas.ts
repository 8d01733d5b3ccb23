import {
  postInsightRefresh,
  type Insight,
  type InsightSubject,
} from '../../api/services/insights';
import { callApi, selectState, type Saga } from '../effects';
import type { Query } from '../queries/query';
import { loadQuery, storeQueryData } from '../queries/sagas';
import { selectQueryData } from '../queries/selectors';

/** The query of the record that carries an insight. */
export type InsightOwnerQuery = Query<{ insight: Insight | null }>;

export function* refreshInsight(
  subject: InsightSubject,
  ownerQuery: InsightOwnerQuery,
): Saga {
  const insight = yield* callApi(postInsightRefresh, subject);
  const owner = yield* selectState(state => selectQueryData(state, ownerQuery));
  if (owner !== undefined) {
    yield* storeQueryData(ownerQuery, { ...owner, insight });
  }
  // The new text can describe figures that changed since the record was loaded.
  yield* loadQuery(ownerQuery);
}
