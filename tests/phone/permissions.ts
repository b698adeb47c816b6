// What the linked modules need of the manifest and Info.plist, and why some of it is left out.
import assert from 'node:assert/strict';
import { linkedModules, sourcesOf, type LinkedModule } from './linked-modules';

interface Exemption {
  reason: string;
  /** How often the module's code named it when the reason was written. If that changes, read it again. */
  mentions: number;
}

/** By `module: permission`. */
const REMOVED_PERMISSIONS: Record<string, Exemption> = {
  'expo-screen-capture: READ_MEDIA_IMAGES': {
    reason:
      'Its two permission functions, which the app never calls, ask for it. Its screenshot observer on Android 13 checks for it, and only logs if it is missing.',
    mentions: 3,
  },
};

/** By `module: key`. */
const OMITTED_PLIST_KEYS: Record<string, Exemption> = {
  'expo-image-picker: NSMicrophoneUsageDescription': {
    reason: 'It is checked only when the camera is opened for video. The app takes only photos.',
    mentions: 1,
  },
};

const CODE = /\.(kt|java|swift|mm?)$/;

function permissionsIn(manifest: string): { name: string; isRemoved: boolean }[] {
  const tags = manifest.replace(/<!--[^]*?-->/g, '').match(/<uses-permission\b[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: /android:name="[\w.]+\.(\w+)"/.exec(tag)?.[1] ?? tag,
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

/** Everything that a module lacks has a reason that still holds, and no reason is left over. */
function checkExemptions(
  lacking: { module: LinkedModule; name: string }[],
  exemptions: Record<string, Exemption>,
): void {
  const found = new Map(lacking.map((one) => [`${one.module.name}: ${one.name}`, one]));
  assert.deepEqual([...found.keys()].sort(), Object.keys(exemptions).sort());
  for (const [key, { module, name }] of found) {
    const mentions = sourcesOf(module, CODE).join().split(name).length - 1;
    assert.equal(mentions, exemptions[key]?.mentions, `Does the reason for ${key} still hold?`);
  }
}

/** Gives what the app ends up with from its own manifest and the modules', without their libraries'. */
export function checkPermissions(appManifest: string): string[] {
  const own = permissionsIn(appManifest);
  const removed = new Set(own.filter(({ isRemoved }) => isRemoved).map(({ name }) => name));
  const declared = linkedModules('android').flatMap((module) =>
    sourcesOf(module, /^src\/main\/AndroidManifest\w*\.xml$/)
      .flatMap(permissionsIn)
      .map(({ name }) => ({ module, name })),
  );
  checkExemptions(
    declared.filter(({ name }) => removed.has(name)),
    REMOVED_PERMISSIONS,
  );
  const all = new Set([...own, ...declared].map(({ name }) => name));
  return [...all].filter((name) => !removed.has(name)).sort();
}

/** iOS ends an app that uses something for which it gives no usage description. */
export function checkUsageDescriptions(infoPlist: string): void {
  const named = linkedModules('ios').flatMap((module) =>
    (
      sourcesOf(module, CODE)
        .join()
        .match(/NS\w+UsageDescription/g) ?? []
    ).map((name) => ({ module, name })),
  );
  assert.ok(named.length > 0, 'No source of a linked module was read');
  checkExemptions(
    named.filter(({ name }) => !infoPlist.includes(`<key>${name}</key>`)),
    OMITTED_PLIST_KEYS,
  );
}
