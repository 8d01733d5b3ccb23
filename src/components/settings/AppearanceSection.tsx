import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type ThemePreference } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectThemePreference } from '../../store/settings/selectors';
import { themeSelected } from '../../store/settings/slice';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  return (
    <Section title={t('settings.appearance')}>
      <RowGroup>
        <View>
          <ListRow
            leading={<IconTile icon="theme-light-dark" />}
            title={t('settings.theme')}
            subtitle={t('settings.themeDescription')}
          />
          <View style={styles.control}>
            <SegmentedControl
              label={t('settings.theme')}
              options={THEME_PREFERENCES.map(value => ({
                value,
                label: t(`settings.themes.${value}`),
              }))}
              value={preference}
              onChange={value => dispatch(themeSelected(value))}
            />
          </View>
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
