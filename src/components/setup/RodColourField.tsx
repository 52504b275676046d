import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROD_COLOURS } from '../../constants/rodColours';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { RodPlan } from '../../domain/records';
import type { RodFormValues } from '../../lib/setup/setupSchemas';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const COLOUR_NAMES = Object.keys(ROD_COLOURS) as (keyof typeof ROD_COLOURS)[];
const SWATCH_SIZE = 32;

export function RodColourField({ otherRods }: { otherRods: readonly RodPlan[] }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<RodFormValues, 'colour'>({ name: 'colour' });

  return (
    <View>
      <AppText variant="label">{t('setup.rodEditor.colour')}</AppText>
      <View role="radiogroup" aria-label={t('setup.rodEditor.colour')} style={styles.options}>
        {COLOUR_NAMES.map((colourName) => {
          const hexColour = ROD_COLOURS[colourName];
          const colour = t(`setup.colours.${colourName}`);
          const owner = otherRods.find((rod) => rod.colour === hexColour);
          const isSelected = hexColour === field.value;
          return (
            <AppPressable
              key={colourName}
              role="radio"
              aria-label={
                owner ? t('setup.rodEditor.colourTaken', { colour, rodName: owner.name }) : colour
              }
              aria-checked={isSelected}
              disabled={owner !== undefined}
              onPress={() => field.onChange(hexColour)}
              style={styles.option}
            >
              <View style={[styles.swatch, { backgroundColor: hexColour }]}>
                {(isSelected || owner) && (
                  <Icon name={isSelected ? 'checkmark' : 'close'} color={colors.onAccent} />
                )}
              </View>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Eight touch targets need part of the sheet's margins on a 360 pt screen.
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -spacing.md,
  },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.pill,
  },
});
