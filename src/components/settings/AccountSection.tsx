import { useTranslation } from 'react-i18next';

import type { User } from '../../api/services/auth';
import { getInitials } from '../../utils/initials';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <ListRow
          leading={<IconTile initials={getInitials(user.displayName)} />}
          title={user.displayName}
          subtitle={user.email}
        />
        <ListRow
          leading={<IconTile icon="badge-account-outline" />}
          title={t(`settings.roles.${user.role}`)}
          subtitle={t(`settings.roleDescriptions.${user.role}`)}
        />
      </RowGroup>
    </Section>
  );
}
