import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { CODE_LENGTH, extractCode } from '../../domain/signInInput';
import { AppText } from '../common/AppText';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible field lies over the digit cells, so that autofill and paste fill them all. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.activeCell,
              hasError && styles.invalidCell,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        autoFocus
        caretHidden
        style={styles.input}
        onChangeText={(text) => onChange(extractCode(text))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.row,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  activeCell: { borderColor: colors.accent },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touch to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: colors.transparent, opacity: 0.02 },
});
