import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { useAccessGate } from '../../hooks/billing/useEntitlement';
import { useCloneSession } from '../../hooks/setup/useCloneSession';
import { useDraftReplacement } from '../../hooks/setup/useDraftReplacement';
import { useSetupSources } from '../../hooks/setup/useSetupQueries';
import type { SetupSources } from '../../lib/setup/sessionDrafts';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { QueryView } from '../common/QueryView';
import { DraftNotice } from './DraftNotice';

const TILE_HEIGHT = 72;

export function SessionStartActions(): ReactElement {
  const sourcesQuery = useSetupSources();

  return (
    <>
      <QueryView query={sourcesQuery} placeholderHeights={[TILE_HEIGHT]}>
        {(sources) => <ActionTiles sources={sources} />}
      </QueryView>
      <DraftNotice />
    </>
  );
}

function ActionTiles({ sources }: { sources: SetupSources }): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const cloneSession = useCloneSession();
  const confirmReplacement = useDraftReplacement();

  function showExplanation(title: string, message: string): void {
    dialogs.showAlert({ title, message, confirmLabel: t('common.ok') });
  }

  function cloneLastSession(): void {
    if (sources.lastSession) {
      cloneSession(sources.lastSession.id);
    } else {
      showExplanation(t('setup.actions.noLastTitle'), t('setup.actions.noLastMessage'));
    }
  }

  function openDefaultSetup(): void {
    if (sources.hasDefaultSetup) {
      confirmReplacement(() => router.navigate('/session/new?setup=default'));
    } else {
      showExplanation(t('setup.actions.noDefaultTitle'), t('setup.actions.noDefaultMessage'));
    }
  }

  return (
    <View style={styles.tiles}>
      <ActionTile
        icon="add"
        label={t('setup.actions.newSession')}
        onPress={() => router.navigate('/session/new')}
      />
      <ActionTile
        icon="copy-outline"
        label={t('setup.actions.cloneLast')}
        onPress={cloneLastSession}
      />
      <ActionTile
        icon="bookmark-outline"
        label={t('setup.actions.useDefault')}
        onPress={openDefaultSetup}
      />
    </View>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** The Paywall opens instead while the log is read-only. */
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const runWithAccess = useAccessGate();

  return (
    <Card aria-label={label} onPress={() => runWithAccess(onPress)} style={styles.tile}>
      <Icon name={icon} size={sizes.iconLarge} color={colors.accent} />
      <AppText variant="captionStrong" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TILE_HEIGHT,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
