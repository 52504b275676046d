/** The secrets that the angler has chosen to reveal on a shared card. */
export interface ShareOptions {
  /** Covers the sector and the session's title too, since either can name the water. */
  showsSpotName: boolean;
  showsSetup: boolean;
}

export const DEFAULT_SHARE_OPTIONS: ShareOptions = { showsSpotName: false, showsSetup: false };
