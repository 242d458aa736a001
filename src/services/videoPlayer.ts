/** A YouTube player that fills its parent. */
export type VideoPlayerProps = {
  /** Must match YOUTUBE_ID_PATTERN. */
  videoId: string;
  /** The video is private, removed or not embeddable, or YouTube cannot be reached. */
  onUnavailable: () => void;
};
