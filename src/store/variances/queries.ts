import { fetchVariance, fetchVariances } from '../../api/services/variances';
import { defineQuery } from '../queries/query';

export const varianceListQuery = defineQuery('variances', fetchVariances);

export const varianceQuery = defineQuery('variance', fetchVariance);
