import { useMemo } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { buildTiming } from '@/flyover/buildTiming';
import { formatClock } from '@/formatting/text';
import { listNameRequests } from '@/journey/edits/lookups';
import { estimateVideoBytes } from '@/services/export/videoFormat';
import { useApp } from '@/stores/AppContext';
import { useIsOnline } from '@/stores/hooks/useIsOnline';
import type { FrameRate, Orientation, ProjectDocument } from '@/types';

import { ExportLayout } from './ExportLayout';
import { formatMegabytes } from './exportText';
import { OfflineMapsRow } from './OfflineMapsRow';
import { OrientationPicker } from './OrientationPicker';
import { useSupportsHighFrameRate } from './useSupportsHighFrameRate';

interface ExportSetupProps {
  document: ProjectDocument;
  orientation: Orientation;
  preferredFps: FrameRate;
  onOrientationChange: (orientation: Orientation) => void;
  onFpsChange: (fps: FrameRate) => void;
  onBack: () => void;
}

export function ExportSetup({
  document,
  orientation,
  preferredFps,
  onOrientationChange,
  onFpsChange,
  onBack,
}: ExportSetupProps) {
  const { project, journey } = document;
  const { startExport } = useApp().exportStore.getState();
  const isOnline = useIsOnline();
  const isLimitedTo30Fps = useSupportsHighFrameRate(orientation) === false;
  const fps = isLimitedTo30Fps ? 30 : preferredFps;
  const { durationSeconds } = useMemo(() => buildTiming(journey), [journey]);
  const size = formatMegabytes(estimateVideoBytes(durationSeconds, fps));

  return (
    <ExportLayout
      title="Export"
      onBack={onBack}
      picture={
        <OrientationPicker document={document} value={orientation} onChange={onOrientationChange} />
      }
      buttons={
        <Button
          label="Export video"
          variant="accent"
          onPress={() => void startExport({ projectId: project.id, orientation, fps })}
        />
      }
    >
      <Section title="Frame rate">
        <SegmentedControl<FrameRate>
          label="Frame rate"
          value={fps}
          onChange={onFpsChange}
          options={[
            { value: 30, label: '30 fps' },
            { value: 60, label: '60 fps · smoother', disabled: isLimitedTo30Fps },
          ]}
        />
        {isLimitedTo30Fps && (
          <Text variant="caption" color="textSecondary">
            This phone can’t make 60 fps video at this size.
          </Text>
        )}
      </Section>
      <Notice
        message={`${formatClock(durationSeconds)} long, about ${size}. Keep Milereel open while it renders.`}
      />
      {!isOnline && listNameRequests(journey).length > 0 && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message="You’re offline, so stops that have no name yet will show their coordinates."
        />
      )}
      <OfflineMapsRow document={document} />
    </ExportLayout>
  );
}
