import { asyncSettingsStorage } from '@/services/settings/asyncSettingsStorage';
import type { VideoEncoderErrorCode } from '@/services/videoEncoder/VideoEncoder';
import type { ProjectDocument, RequestFailure, RouteFailure, Settings } from '@/types';

import type { CallControl } from '../fakes/createCallRecorder';
import type { FakeLibraryState } from '../fakes/createFakePhotoLibrary';
import type { SampleTripId } from '../sampleLibrary/sampleTrips';
import { buildSampleDocument } from './buildSampleDocument';
import type { DatabaseFailure, DevDatabase } from './createDevDatabase';
import type { Fakes } from './createFakes';
import { getPendingCallCount } from './pendingCalls';
import { repeatAssets } from './repeatAssets';
import { waitUntilSettled } from './waitUntilSettled';

/** The failures of each service. A service that rejects takes an `Error`. */
interface Failures {
  database: DatabaseFailure;
  device: Error;
  exportFiles: Error;
  geocoder: RequestFailure;
  mapProvider: Error;
  photoLibrary: Error;
  router: RouteFailure;
  tileSource: RequestFailure;
  videoEncoder: VideoEncoderErrorCode;
}

type ServiceName = keyof Failures;
type FailureArguments = { [Name in ServiceName]: [Name, Failures[Name] | null] }[ServiceName];

export type Controls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    controls?: Controls;
    /** Set by an end-to-end test. The app mounts when it resolves. */
    setUpApp?: () => Promise<void>;
  }
}

/** What the desktop's switches and the end-to-end tests operate. Every argument is serialisable. */
export function createControls(fakes: Fakes, database: DevDatabase) {
  const { device, exportFiles, photoLibrary, videoEncoder } = fakes;
  const services: Record<ServiceName, CallControl<unknown, unknown>> = { ...fakes, database };
  const openProjects = async () => (await database.openStorage()).projects;

  return {
    setOnline: device.isOnline.setValue,
    setForeground: device.isForeground.setValue,
    setStorageFull: exportFiles.isStorageFull.setValue,
    setMaxFrameRate: videoEncoder.maxFrameRate.setValue,
    isRotationAllowed: device.isRotationAllowed.getValue,

    setPermission: (permission: FakeLibraryState['permission']) =>
      photoLibrary.setState({ permission }),
    getLibraryState: photoLibrary.getState,
    setLibraryState: photoLibrary.setState,
    deleteAssets: photoLibrary.deleteAssets,
    fillLibrary: (assetCount: number) =>
      photoLibrary.setState({ assets: repeatAssets(photoLibrary.getState().assets, assetCount) }),

    setFailure: (...[name, failure]: FailureArguments) => services[name].setFailure(failure),
    suspendCalls: (name: ServiceName) => services[name].suspendCalls(),
    resumeCalls: (name: ServiceName) => services[name].resumeCalls(),
    getEncodedFrameCount: () => videoEncoder.sessions.at(-1)?.frameCount ?? 0,
    getPendingCallCount,
    waitUntilSettled,

    buildSampleDocument: (tripId: SampleTripId) =>
      buildSampleDocument(tripId, photoLibrary.getState().assets),
    loadDocument: async (projectId: string) => (await openProjects()).loadDocument(projectId),
    /** The app reads projects and settings at launch, so save them before it mounts. */
    saveDocument: async (document: ProjectDocument) =>
      (await openProjects()).saveDocument(document, null),
    saveSettings: async (changes: Partial<Settings>) =>
      asyncSettingsStorage.saveSettings({
        ...(await asyncSettingsStorage.loadSettings()),
        ...changes,
      }),
  };
}
