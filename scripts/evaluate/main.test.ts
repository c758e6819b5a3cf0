import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LISBON, PORTO } from '../../test/builders';

const directory = mkdtempSync(join(tmpdir(), 'milereel-evaluate-'));

function writeJson(relativePath: string, value: unknown): void {
  writeFileSync(join(directory, relativePath), JSON.stringify(value));
}

/** Runs the command as npm does when it is called from `directory`. */
function runEvaluate(...commandArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', join(__dirname, 'main.ts'), ...commandArguments];
  const env = { ...process.env, INIT_CWD: directory };
  return spawnSync(process.execPath, nodeArguments, { env, encoding: 'utf8' });
}

beforeAll(() => {
  const leg = { id: 'leg-1', from: LISBON, to: PORTO, elapsedSeconds: 20_000 };
  writeJson('unlabelled.json', [leg]);
  writeJson('labelled.json', [{ ...leg, vehicle: 'boat' }]);
  mkdirSync(join(directory, 'trips'));
  writeJson('trips/portugal.json', {
    id: 'portugal',
    photos: [
      { id: 'b', ...PORTO, localTime: '2024-05-02T10:00:00' },
      { id: 'a', ...LISBON, localTime: '2024-05-01T10:00:00' },
      { id: 'c', lat: null, lon: null, localTime: null },
    ],
  });
});

afterAll(() => rmSync(directory, { recursive: true }));

test('prints only the answers with --json, also without expected values', () => {
  expect(runEvaluate('legs', 'unlabelled.json', '--json').stdout).toBe(
    '{"id":"leg-1","vehicle":"car"}\n',
  );
});

test('prints the failing cases and the score', () => {
  expect(runEvaluate('legs', 'labelled.json').stdout).toMatch(/FAIL leg-1.*class: 0\/1/s);
});

test("answers a trip with its stops in time order and each frame's camera", () => {
  const answer = JSON.parse(runEvaluate('trips', 'trips', '--json').stdout);

  expect(answer).toMatchObject({
    stops: [{ photoIds: ['a'] }, { photoIds: ['b'] }],
    vehicles: ['car'],
    unplacedPhotoIds: ['c'],
  });
  expect(answer.cameras).toHaveLength(Math.round(answer.durationSeconds * 30));
});

test.each([
  ['an unknown suite', ['roads', 'labelled.json'], 'Unknown suite "roads"'],
  ['a missing path', ['legs', 'absent.json'], 'absent.json does not exist'],
  ['a file of another suite', ['trips', 'labelled.json'], "not in this suite's format"],
])('fails with a clear error for %s', (_, commandArguments, expectedMessage) => {
  expect(runEvaluate(...commandArguments)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
