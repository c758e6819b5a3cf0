const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

/** The type `IEND` and its checksum, with which every PNG ends. */
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Skia decodes such a file without an error, and leaves its last rows empty. */
export function isTruncatedPng(bytes: Uint8Array): boolean {
  const hasBytesAt = (offset: number, expected: number[]) =>
    expected.every((byte, index) => bytes[offset + index] === byte);
  return (
    hasBytesAt(0, PNG_SIGNATURE) && !hasBytesAt(bytes.length - PNG_TRAILER.length, PNG_TRAILER)
  );
}
