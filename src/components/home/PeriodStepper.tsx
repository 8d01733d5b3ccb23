import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ActiveScope } from '../../hooks/useActiveScope';
import { contextSelected } from '../../store/context/slice';
import { useAppDispatch } from '../../store/hooks';
import { comparePeriods, formatPeriodName } from '../../utils/periods';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

/** The month's name between arrows that step through the imported periods. */
export function PeriodStepper({ company, context }: ActiveScope) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { importedPeriods, fiscalYearStartMonth } = company;
  const previousPeriod = importedPeriods
    .filter(period => comparePeriods(period, context) < 0)
    .at(-1);
  const nextPeriod = importedPeriods.find(
    period => comparePeriods(period, context) > 0,
  );
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('home.previousPeriod')}
        isDisabled={!previousPeriod}
        onPress={() =>
          dispatch(contextSelected({ ...context, ...previousPeriod }))
        }
      />
      <Text
        role="heading"
        variant="bodyStrong"
        align="center"
        style={styles.title}
      >
        {t('home.closeTitle', {
          month: formatPeriodName(context.period, fiscalYearStartMonth),
        })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('home.nextPeriod')}
        isDisabled={!nextPeriod}
        onPress={() => dispatch(contextSelected({ ...context, ...nextPeriod }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  title: { flex: 1 },
});
