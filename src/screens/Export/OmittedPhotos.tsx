import { Notice } from '@/components/Notice';
import { formatCount } from '@/formatting/text';
import type { OmittedPhoto } from '@/services/export/loadVideoPhotos';
import type { Journey } from '@/types';

const REASONS = {
  deleted: { icon: 'image-off-outline', text: 'No longer in your library' },
  unavailable: { icon: 'cloud-off-outline', text: 'Couldn’t be loaded' },
} as const;

interface OmittedPhotosProps {
  journey: Journey;
  photos: OmittedPhoto[];
}

/** Such as "2 photos from Lisbon, 1 photo from Porto". */
function listPhotosByStop({ photos, stops }: Journey, assetUris: string[]): string {
  const omittedPhotos = photos.filter((photo) => assetUris.includes(photo.assetUri));
  return stops
    .flatMap((stop) => {
      const photoCount = omittedPhotos.filter((photo) => photo.stopId === stop.id).length;
      return photoCount > 0 ? `${formatCount(photoCount, 'photo')} from ${stop.placeName}` : [];
    })
    .join(', ');
}

/** One notice for each reason that photos are left out of the video. */
export function OmittedPhotos({ journey, photos }: OmittedPhotosProps) {
  return Object.entries(REASONS).map(([reason, { icon, text }]) => {
    const assetUris = photos
      .filter((photo) => photo.reason === reason)
      .map((photo) => photo.assetUri);
    if (assetUris.length === 0) return null;
    const message = `${text}, so left out: ${listPhotosByStop(journey, assetUris)}.`;
    return <Notice key={reason} tone="warning" icon={icon} message={message} />;
  });
}
