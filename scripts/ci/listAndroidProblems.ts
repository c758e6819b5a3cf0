import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { resolveAndroidLibraries } from './autolinking';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const REQUIRED_CLASS = 'app.milereel.videoencoder.VideoEncoderModule';
const REQUIRED_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
];
const FORBIDDEN_PERMISSION_PATTERN =
  /(COARSE|FINE|BACKGROUND|SERVICE)_LOCATION|CAMERA|MICROPHONE|AUDIO|VIDEO/;

/** The Mapbox SDK declares these, and only Gradle downloads its manifest. */
const MAPBOX_SDK_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

function readManifest(sourceDirectory: string) {
  return XML.readXMLAsync({ path: join(sourceDirectory, MANIFEST_PATH) }) as Promise<Manifest>;
}

function listPermissions({ manifest }: Manifest) {
  const elements = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  return elements.map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

/** The permissions after Gradle merges the libraries' manifests into the app's. */
function mergePermissions(appManifest: Manifest, libraryManifests: Manifest[]): string[] {
  const appPermissions = listPermissions(appManifest);
  const permissions = [...appPermissions, ...libraryManifests.flatMap(listPermissions)];
  const names = new Set([...MAPBOX_SDK_PERMISSIONS, ...permissions.map(({ name }) => name)]);
  for (const { name, isRemoved } of appPermissions) if (isRemoved) names.delete(name);
  return [...names].sort();
}

export async function listAndroidProblems(projectDirectory: string): Promise<string[]> {
  const { moduleClasses, sourceDirectories } = resolveAndroidLibraries(projectDirectory);
  const appManifest = await readManifest(join(projectDirectory, 'android/app'));
  const libraryManifests = await Promise.all(
    sourceDirectories
      .filter((directory) => existsSync(join(directory, MANIFEST_PATH)))
      .map(readManifest),
  );
  const permissions = mergePermissions(appManifest, libraryManifests);
  console.log(`Android permissions: ${permissions.join(', ')}`);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);

  return [
    ...(moduleClasses.includes(REQUIRED_CLASS) ? [] : [`Android does not link ${REQUIRED_CLASS}`]),
    ...REQUIRED_PERMISSIONS.filter((name) => !permissions.includes(name)).map(
      (name) => `Android lacks the permission ${name}`,
    ),
    ...permissions
      .filter((name) => FORBIDDEN_PERMISSION_PATTERN.test(name))
      .map((name) => `Android declares the permission ${name}`),
    ...(application.$['android:allowBackup'] === 'false'
      ? []
      : ['android:allowBackup is not false']),
  ];
}
