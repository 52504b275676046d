import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { MarkerPlan } from '../../domain/records';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { RodFormValues } from '../../lib/setup/setupSchemas';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';

/** Picking a marker also sets the rod's distance, which the angler can then adjust. */
export function RodMarkerField({ markers }: { markers: readonly MarkerPlan[] }): ReactElement {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatter();
  const { control, setValue } = useFormContext<RodFormValues>();
  const { field } = useController({ control, name: 'markerId' });

  function selectMarker(markerId: string | null): void {
    field.onChange(markerId);
    const marker = markers.find(({ id }) => id === markerId);
    if (marker === undefined) return;
    setValue('distanceUnit', marker.distanceUnit);
    setValue('distance', formatInputNumber(marker.distance), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('setup.rodEditor.marker')}</AppText>
      <ChipGroup
        label={t('setup.rodEditor.marker')}
        layout="scroll"
        options={[
          { value: null, label: t('setup.rodEditor.noMarker') },
          ...markers.map(({ id, label }) => ({ value: id, label })),
        ]}
        value={field.value}
        onChange={selectMarker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
