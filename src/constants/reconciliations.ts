import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

import type { ReconciliationStatus } from '../api/services/reconciliations';
import type { Tone } from './theme';

/** In workflow order. */
export const STATUSES: ReconciliationStatus[] = [
  'not_started',
  'in_progress',
  'submitted',
  'returned',
  'approved',
];

export const STATUS_STYLES: Record<
  ReconciliationStatus,
  { tone: Tone; icon: MaterialDesignIconsIconName }
> = {
  not_started: { tone: 'neutral', icon: 'circle-outline' },
  in_progress: { tone: 'warning', icon: 'progress-pencil' },
  submitted: { tone: 'info', icon: 'send-outline' },
  returned: { tone: 'negative', icon: 'arrow-u-left-top' },
  approved: { tone: 'positive', icon: 'check-circle-outline' },
};

export const MAX_NOTE_LENGTH = 2000;
export const MIN_RETURN_REASON_LENGTH = 5;
