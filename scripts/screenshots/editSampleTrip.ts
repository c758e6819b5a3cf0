import type { SampleTripId } from '../../dev/sampleLibrary/sampleTrips';
import type { ProjectDocument } from '../../src/types';
import type { AppOptions } from '../../test/e2e/support/openApp';

/** Launches with a sample trip's project after `editDocument` has changed it in place. */
export function editSampleTrip(
  tripId: SampleTripId,
  editDocument: (document: ProjectDocument) => void,
): AppOptions {
  return {
    permission: 'full',
    async setUp(controls) {
      const document = await controls.buildSampleDocument(tripId);
      editDocument(document);
      await controls.saveDocument(document);
    },
  };
}
