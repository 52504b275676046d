/** The private fields that a shared card includes. */
export interface ShareOptions {
  /** Covers the sector and the session's title too, since either can identify the spot. */
  showsSpotName: boolean;
  showsSetup: boolean;
}

export const DEFAULT_SHARE_OPTIONS: ShareOptions = { showsSpotName: false, showsSetup: false };
