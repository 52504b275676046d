import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { useSignOut } from '../../hooks/account/useAccountActions';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <>
      <SectionHeader label={t('settings.account')} />
      <ListCard>
        <ListRow icon="log-out-outline" title={t('settings.signOut.action')} onPress={signOut} />
        <ListRow
          icon="trash-outline"
          title={t('settings.deleteAccount.action')}
          titleColor={colors.error}
          onPress={() => setIsDeletionOpen(true)}
        />
      </ListCard>
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </>
  );
}
