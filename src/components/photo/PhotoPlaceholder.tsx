import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import type { PhotoFileState } from '../../hooks/photos/usePhotoFile';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Spinner } from '../common/Spinner';

type PlaceholderStatus = Exclude<PhotoFileState['status'], 'available'>;

const STATUS_ICONS: Record<PlaceholderStatus, IconName> = {
  loading: 'image-outline',
  onOtherDevice: 'phone-portrait-outline',
  offline: 'cloud-offline-outline',
  failed: 'cloud-offline-outline',
};

/** A narrower placeholder is a thumbnail, which has room for the icon only. */
const MIN_MESSAGE_WIDTH = 160;

export function PhotoPlaceholder({ status }: { status: PlaceholderStatus }): ReactElement {
  const { t } = useTranslation();
  const [isWide, setIsWide] = useState(false);
  const isLoading = status === 'loading';
  const message = isLoading ? undefined : t(`sync.photo.${status}`);

  return (
    <View
      accessible={!isLoading}
      aria-label={message}
      style={styles.placeholder}
      onLayout={({ nativeEvent }) => setIsWide(nativeEvent.layout.width >= MIN_MESSAGE_WIDTH)}
    >
      {isWide && isLoading ? (
        <Spinner />
      ) : (
        <Icon name={STATUS_ICONS[status]} size={sizes.iconLarge} color={colors.textSecondary} />
      )}
      {isWide && !isLoading && (
        <AppText variant="caption" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
