/** The directory that holds exported videos. */
export interface ExportFiles {
  /** A URI in that directory for a new file, named after `title`. Any text is a valid title. */
  createVideoUri(title: string): string;
  /** Deletes every video, whole or partial. */
  deleteVideos(): void;
  getAvailableBytes(): number;
  /** Opens the share sheet. */
  shareVideo(fileUri: string): Promise<void>;
}
