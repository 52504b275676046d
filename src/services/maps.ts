import type { ComponentType, Ref } from 'react';
import type { Camera, Viewport } from '../domain/map/viewport';

/** The unpacked `assets/map/tiles.zip`. Paths come from `domain/map/tiles`. */
export interface TileArchive {
  getUri: (path: string) => string;
  /** Resolves to null if the archive has no such file. */
  readText: (path: string) => Promise<string | null>;
}

export interface TileMapHandle {
  moveCamera: (camera: Camera) => void;
}

export interface TileMapProps {
  ref: Ref<TileMapHandle>;
  /** The initial camera at mount, and afterwards the last one passed to `onCameraChange`. */
  viewport: Viewport;
  /** Null until the archive has been unpacked. */
  archive: TileArchive | null;
  /** Called on every frame of a gesture or of `moveCamera`. */
  onCameraChange: (camera: Camera) => void;
}

export interface MapService {
  /**
   * Draws the tiles and handles pan and zoom. `components/map` draws everything above the tiles.
   * Null in a build that cannot mount a map.
   */
  TileMap: ComponentType<TileMapProps> | null;
  openArchive: () => Promise<TileArchive>;
}
