import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

/** One row's part of the card. A virtualized list renders it directly. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<RowGroupItemProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
