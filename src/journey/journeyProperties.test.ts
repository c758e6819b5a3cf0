import * as fc from 'fast-check';

import { GROUPING_LEVELS, type Journey, MAX_PHOTO_COUNT, MAX_STOP_COUNT } from '@/types';

import { buildContext } from '../../test/builders';
import {
  type EditCommand,
  editCommandArbitrary,
  photoBatchArbitrary,
  toJourneyEdit,
} from '../../test/journeyArbitraries';
import { buildJourney } from './buildJourney';
import { regroupJourney } from './edits/regroupJourney';
import { toPosition } from './geometry/sphere';
import { hasUserEdits } from './grouping/stopGroups';
import { summarizeGrouping } from './grouping/summarizeGrouping';
import { canFollowRoads } from './legs/vehicleRules';
import { getStopPhotos } from './photoSelectors';

interface Step {
  before: Journey;
  after: Journey;
  name: EditCommand['name'];
}

/** Checks `assertStep` after each edit of random sequences that follow a random import. */
function assertForEveryStep(assertStep: (step: Step) => void): void {
  const commandsArbitrary = fc.array(editCommandArbitrary, { maxLength: 20, size: 'max' });
  const levelArbitrary = fc.constantFrom(...GROUPING_LEVELS);
  fc.assert(
    fc.property(
      photoBatchArbitrary,
      levelArbitrary,
      commandsArbitrary,
      (photos, level, commands) => {
        const context = buildContext();
        let before = buildJourney(photos, level, context);
        for (const command of commands) {
          const after = toJourneyEdit(command)(before, context);
          assertStep({ before, after, name: command.name });
          before = after;
        }
      },
    ),
    { seed: 20_260_611, numRuns: 40 },
  );
}

function assertForEveryRegrouping(assertStep: (step: Step) => void): void {
  assertForEveryStep((step) => {
    if (step.name === 'regroup' || step.name === 'addPhotos') assertStep(step);
  });
}

test('every photo is in one existing stop or Unplaced', () => {
  assertForEveryStep(({ after: { photos, stops } }) => {
    const stopIds = new Set([null, ...stops.map((stop) => stop.id)]);
    expect(photos.filter((photo) => !stopIds.has(photo.stopId))).toEqual([]);
  });
});

test('only removePhotos takes a photo out of the project', () => {
  assertForEveryStep(({ before, after, name }) => {
    if (name === 'removePhotos') return;
    const keptIds = after.photos.slice(0, before.photos.length).map((photo) => photo.id);
    expect(keptIds).toEqual(before.photos.map((photo) => photo.id));
  });
});

test('ids and asset URIs are unique', () => {
  assertForEveryStep(({ after: { photos, stops, legs } }) => {
    const ids = [...photos, ...stops, ...legs].map(({ id }) => id);
    const keys = [...ids, ...photos.map((photo) => photo.assetUri)];
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test('stop indexes are contiguous', () => {
  assertForEveryStep(({ after: { stops } }) => {
    expect(stops.map((stop) => stop.index)).toEqual([...stops.keys()]);
  });
});

test('orderInStop is contiguous within each stop', () => {
  assertForEveryStep(({ after }) => {
    const photos = after.stops.map((stop) => getStopPhotos(after, stop.id));
    expect(photos.flatMap((list) => list.filter((p, index) => p.orderInStop !== index))).toEqual(
      [],
    );
  });
});

test('legs join consecutive stops, in ids and in geometry', () => {
  assertForEveryStep(({ after: { stops, legs } }) => {
    const expectedEnds = stops.slice(1).map((to, index) => {
      const from = stops[index]!;
      return [from.id, to.id, toPosition(from), toPosition(to)].join();
    });
    const ends = legs.map(({ fromStopId, toStopId, geometry }) =>
      [fromStopId, toStopId, geometry[0], geometry.at(-1)].join(),
    );
    expect(ends).toEqual(expectedEnds);
  });
});

test('only a vehicle that follows roads has the road draw mode', () => {
  assertForEveryStep(({ after: { legs } }) => {
    expect(legs.filter((leg) => leg.drawMode === 'road' && !canFollowRoads(leg.vehicle))).toEqual(
      [],
    );
  });
});

test('the photo and stop limits hold', () => {
  assertForEveryStep(({ after }) => {
    expect(after.photos.length).toBeLessThanOrEqual(MAX_PHOTO_COUNT);
    expect(after.stops.length).toBeLessThanOrEqual(MAX_STOP_COUNT);
  });
});

test('a stop without photos is manual and has no time', () => {
  assertForEveryStep(({ after }) => {
    const emptyStops = after.stops.filter((stop) => getStopPhotos(after, stop.id).length === 0);
    for (const stop of emptyStops)
      expect(stop).toMatchObject({ source: 'manual', arrivedAt: null });
  });
});

test('an edit does not mutate its input, so an undo snapshot stays valid', () => {
  const snapshots = new WeakMap<Journey, string>();
  assertForEveryStep(({ before, after }) => {
    if (snapshots.has(before)) expect(JSON.stringify(before)).toBe(snapshots.get(before));
    snapshots.set(after, JSON.stringify(after));
  });
});

test("regrouping and adding photos keep every stop with the user's edits", () => {
  const listEdits = ({ stops }: Journey) =>
    new Set(
      stops.filter(hasUserEdits).map((stop) => {
        const name = stop.nameSource === 'user' ? stop.placeName : '';
        return [stop.id, stop.caption, name, stop.isPinnedByUser ? toPosition(stop) : ''].join();
      }),
    );
  assertForEveryRegrouping(({ before, after }) => {
    expect(listEdits(after)).toEqual(listEdits(before));
  });
});

test('regrouping and adding photos leave a photo that the user unplaced in Unplaced', () => {
  const listUnplacedIds = ({ photos }: Journey) =>
    photos.filter((photo) => photo.isMovedByUser && photo.stopId === null).map(({ id }) => id);
  assertForEveryRegrouping(({ before, after }) => {
    expect(listUnplacedIds(after)).toEqual(listUnplacedIds(before));
  });
});

test('the summary predicts the stop count of each level', () => {
  assertForEveryRegrouping(({ after }) => {
    const { stopCounts } = summarizeGrouping(after);
    for (const level of GROUPING_LEVELS) {
      const context = buildContext();
      expect(regroupJourney(after, level, context).stops).toHaveLength(stopCounts[level]);
    }
  });
});
