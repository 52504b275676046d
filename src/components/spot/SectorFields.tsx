import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { MAX_SECTOR_COUNT } from '../../domain/limits';
import { BLANK_SECTOR, type SpotFormValues, type SpotInput } from '../../domain/spots/spotForm';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { SectionHeader } from '../common/SectionHeader';

export function SectorFields({
  control,
}: {
  control: Control<SpotFormValues, unknown, SpotInput>;
}): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'sectors' });
  const hasSavedSector = fields.some(({ originalName }) => originalName !== null);

  return (
    <View style={styles.section}>
      <SectionHeader
        label={t('spots.form.sectors')}
        action={{
          label: t('spots.form.addSector'),
          isDisabled: fields.length >= MAX_SECTOR_COUNT,
          onPress: () => append(BLANK_SECTOR),
        }}
      />
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <FormTextField
            control={control}
            name={`sectors.${index}.name`}
            label={t('spots.form.sectorName', { number: index + 1 })}
            isLabelHidden
            placeholder={t('spots.form.sectorPlaceholder')}
            autoCapitalize="words"
            style={styles.name}
          />
          <IconButton
            icon="remove-circle-outline"
            label={t('spots.form.removeSector', { number: index + 1 })}
            color={colors.textMuted}
            size={sizes.control}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {hasSavedSector && <AppText variant="caption">{t('spots.form.sectorHistoryHint')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  row: { flexDirection: 'row' },
  name: { flex: 1 },
});
