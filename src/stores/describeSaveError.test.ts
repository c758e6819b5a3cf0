import { mergeWithNextStop } from '@/journey/edits/stopEdits';
import { JourneyLimitError } from '@/journey/JourneyLimitError';

import { buildContext, buildJourneyFromStops } from '../../test/builders';
import { describeSaveError } from './describeSaveError';

test('names the limit that refused an edit', () => {
  expect(describeSaveError(new JourneyLimitError('stops', 101))).toMatch(/up to 100 stops/);
});

test('asks for a shorter caption when two do not fit on a merged stop', async () => {
  const journey = buildJourneyFromStops([{ caption: 'a'.repeat(60) }, { caption: 'b'.repeat(60) }]);
  const mergeStops = async () => mergeWithNextStop(journey, 'stop-0', buildContext());

  expect(await mergeStops().catch(describeSaveError)).toMatch(/captions are too long/);
});
