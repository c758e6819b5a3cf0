import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listAppleModuleClasses } from './autolinking';

const REQUIRED_CLASS = 'VideoEncoderModule';
const PHOTO_TEXT_KEYS = ['NSPhotoLibraryUsageDescription', 'NSPhotoLibraryAddUsageDescription'];

/** expo-dev-client adds this text, and a build phase that removes it from release builds. */
const LOCAL_NETWORK_KEY = 'NSLocalNetworkUsageDescription';
const REMOVAL_PHASE_NAME = 'Strip Local Network Keys for Release';

export function listIosProblems(projectDirectory: string): string[] {
  const readIosFile = (path: string) => readFileSync(join(projectDirectory, 'ios', path), 'utf8');
  const usagePattern = /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g;
  const usageTexts = new Map(
    [...readIosFile('Milereel/Info.plist').matchAll(usagePattern)].map(([, key, text]) => [
      key!,
      text!,
    ]),
  );
  if (readIosFile('Milereel.xcodeproj/project.pbxproj').includes(REMOVAL_PHASE_NAME)) {
    usageTexts.delete(LOCAL_NETWORK_KEY);
  }
  const isEncoderLinked = listAppleModuleClasses(projectDirectory).includes(REQUIRED_CLASS);

  return [
    ...(isEncoderLinked ? [] : [`iOS does not link ${REQUIRED_CLASS}`]),
    // A config plugin's default text does not name the app.
    ...PHOTO_TEXT_KEYS.filter((key) => !usageTexts.get(key)?.includes('Milereel')).map(
      (key) => `Info.plist lacks the app's own ${key}`,
    ),
    ...[...usageTexts.keys()]
      .filter((key) => !PHOTO_TEXT_KEYS.includes(key))
      .map((key) => `Info.plist declares ${key}`),
  ];
}
