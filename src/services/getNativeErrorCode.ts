/** The `code` with which an Expo module rejected, such as `ERR_ASSET_NOT_FOUND`. */
export function getNativeErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | null)?.code;
}
