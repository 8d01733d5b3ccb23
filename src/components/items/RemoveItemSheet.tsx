import { useTranslation } from 'react-i18next';

import type { ReconcilingItem } from '../../api/services/matching';
import { removeItem } from '../../store/evidence/sagas';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { RowGroup } from '../common/RowGroup';
import type { DetailSheetProps } from '../reconciliations/types';
import { useActionSheet } from '../reconciliations/useActionSheet';
import { ItemRow } from './ItemRow';

export function RemoveItemSheet(
  props: DetailSheetProps & { item: ReconcilingItem },
) {
  const { t } = useTranslation();
  const { reviewed, confirm, sheetProps } = useActionSheet(
    props,
    'edit',
    removeItem,
  );
  const item =
    reviewed.reconcilingItems.find(({ id }) => id === props.item.id) ??
    props.item;
  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      title={t('items.remove.title')}
      message={
        item.isCarriedForward ? t('items.remove.carriedMessage') : undefined
      }
      confirmLabel={t('items.remove.action')}
      onConfirm={() => confirm(item.id)}
    >
      <RowGroup>
        <ItemRow item={item} currency={props.currency} isCleared={false} />
      </RowGroup>
    </ConfirmationSheet>
  );
}
