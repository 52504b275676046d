import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { FISHING_TYPES } from '../../domain/records';
import type { SessionFields } from '../../hooks/setup/useNewSessionForm';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';

interface NewSessionFieldsProps {
  fields: SessionFields;
  titleError: string | undefined;
  onChange: (changes: Partial<SessionFields>) => void;
}

export function NewSessionFields({
  fields,
  titleError,
  onChange,
}: NewSessionFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader label={t('setup.newSession.fishingType')} />
      <ChipGroup
        label={t('setup.newSession.fishingType')}
        layout="scroll"
        options={FISHING_TYPES.map((type) => ({ value: type, label: t(`fishingTypes.${type}`) }))}
        value={fields.fishingType}
        onChange={(fishingType) => onChange({ fishingType })}
      />
      <TextField
        label={t('setup.newSession.sessionTitle')}
        placeholder={t('setup.newSession.titlePlaceholder')}
        value={fields.title}
        error={titleError}
        returnKeyType="done"
        onChangeText={(title) => onChange({ title })}
        trailing={
          <Chip
            role="checkbox"
            icon={fields.overnight ? 'moon' : 'moon-outline'}
            label={t('setup.newSession.overnight')}
            isSelected={fields.overnight}
            onPress={() => onChange({ overnight: !fields.overnight })}
            style={styles.overnight}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  overnight: { minHeight: sizes.control, maxWidth: '50%' },
});
