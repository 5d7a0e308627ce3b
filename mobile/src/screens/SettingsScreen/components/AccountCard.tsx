import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@bhunadi/mobile/src/components/badges/Badge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {IconText} from '@bhunadi/mobile/src/components/IconText';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const AccountCard = (): ReactNode => {
  const {t} = useTranslation();
  const profile = useAppSelector(state => state.account.profile);

  return (
    profile && (
      <Card
        title={profile.displayName}
        badge={
          <Badge
            tone="neutral"
            icon="account"
            label={t(`profile.roles.${profile.role}`)}
          />
        }>
        <IconText icon="email-outline">{profile.email}</IconText>
      </Card>
    )
  );
};
