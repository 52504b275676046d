import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatCoordinates, parseCoordinates } from '../../domain/spots/coordinates';
import type { SpotFormValues, SpotInput } from '../../domain/spots/spotForm';
import { useHasMap } from '../../hooks/map/useMap';
import type { PositionRequest } from '../../hooks/spots/usePosition';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { TextField } from '../common/TextField';
import { LocationNotice } from './LocationNotice';
import { PositionPicker } from './PositionPicker';
import { PositionPreview } from './PositionPreview';

interface PositionFieldProps {
  control: Control<SpotFormValues, unknown, SpotInput>;
  positionRequest: PositionRequest;
}

/** If the field is empty when it mounts, it fills itself with the device's position. */
export function PositionField({ control, positionRequest }: PositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasMap = useHasMap();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'coordinates' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const coordinates = parseCoordinates(value);

  function locateDevice(): void {
    positionRequest.mutate(undefined, {
      onSuccess: (position) => {
        if (position) onChange(formatCoordinates(position));
      },
    });
  }

  function enterCoordinates(text: string): void {
    // A position fix that is still pending must not overwrite `text`.
    positionRequest.reset();
    onChange(text);
    setIsPickerOpen(false);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const fillEmptyField = useEffectEvent(() => {
    if (value === '') locateDevice();
  });
  useEffect(() => fillEmptyField(), []);

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t('spots.form.coordinates')}
        placeholder={t('spots.form.coordinatesPlaceholder')}
        value={value}
        error={fieldState.error?.message}
        hint={positionRequest.isPending ? t('spots.form.locating') : undefined}
        onChangeText={enterCoordinates}
        onBlur={onBlur}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      <ButtonRow>
        <Button
          variant="raised"
          isCompact
          icon="locate-outline"
          label={t('spots.form.useLocation')}
          isDisabled={positionRequest.isPending}
          onPress={locateDevice}
        />
        {hasMap && (
          <Button
            variant="raised"
            isCompact
            icon="map-outline"
            label={t('spots.form.chooseOnMap')}
            onPress={openPicker}
          />
        )}
      </ButtonRow>
      <LocationNotice request={positionRequest} />
      {hasMap && coordinates && <PositionPreview coordinates={coordinates} />}
      {isPickerOpen && (
        <PositionPicker
          initialCoordinates={coordinates}
          onConfirm={enterCoordinates}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
