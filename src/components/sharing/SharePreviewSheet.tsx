import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { ShareOptions } from '../../domain/shareOptions';
import { useSaveShareOptions } from '../../hooks/sharing/useSharing';
import { formatCaption, redactCard, type ShareCard } from '../../lib/sharing/shareCard';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { ShareCardView } from './ShareCardView';

/** The preview's width as a fraction of the window's height. It leaves both switches in view. */
const PREVIEW_WIDTH_FRACTION = 0.36;

interface SharePreviewSheetProps {
  /** Not yet redacted. */
  card: ShareCard;
  initialOptions: ShareOptions;
  isSharing: boolean;
  onShare: (options: ShareOptions) => void;
  onClose: () => void;
}

export function SharePreviewSheet({
  card,
  initialOptions,
  isSharing,
  onShare,
  onClose,
}: SharePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const { mutate: saveOptions } = useSaveShareOptions();
  const [options, setOptions] = useState(initialOptions);
  const redactedCard = redactCard(card, options);
  const caption = formatCaption(redactedCard, t);

  function changeOptions(changes: Partial<ShareOptions>): void {
    const changedOptions = { ...options, ...changes };
    setOptions(changedOptions);
    saveOptions(changedOptions);
  }

  return (
    <BottomSheet
      title={t('sharing.preview')}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('common.share')}
          isBusy={isSharing}
          onPress={() => onShare(options)}
        />
      }
    >
      <View accessible role="img" aria-label={caption} style={styles.preview}>
        <ShareCardView
          card={redactedCard}
          width={Math.round(windowHeight * PREVIEW_WIDTH_FRACTION)}
        />
      </View>
      <View style={styles.section}>
        <ListCard>
          <SwitchRow
            icon="location-outline"
            title={t('sharing.options.spotName')}
            subtitle={t('sharing.options.spotNameHint')}
            value={options.showsSpotName}
            isDisabled={isSharing}
            onChange={(showsSpotName) => changeOptions({ showsSpotName })}
          />
          <SwitchRow
            icon="construct-outline"
            title={t('sharing.options.setup')}
            subtitle={t('sharing.options.setupHint')}
            value={options.showsSetup}
            isDisabled={isSharing}
            onChange={(showsSetup) => changeOptions({ showsSetup })}
          />
        </ListCard>
        <AppText variant="caption">{t('sharing.options.quickShareHint')}</AppText>
      </View>
      <View style={styles.section}>
        <SectionHeader label={t('sharing.caption')} />
        <AppText variant="caption" color={colors.textPrimary} selectable>
          {caption}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    borderRadius: radii.photo,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    overflow: 'hidden',
  },
  section: { gap: spacing.sm },
});
