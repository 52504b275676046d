import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapService } from '../../services/maps';
import { NativeTileMap } from './NativeTileMap';
import { openTileArchive } from './tileArchive';

export function createPhoneMaps(): MapService {
  // Google's SDK crashes when a map mounts without an API key, even with local tiles.
  const canMountMap =
    Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return { TileMap: canMountMap ? NativeTileMap : null, openArchive: openTileArchive };
}
