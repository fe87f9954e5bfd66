import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

const { getPbxproj, unquote } = IOSConfig.XcodeUtils;

export const readPlist = (file: string) =>
  plist.parse(readFileSync(file, 'utf8'));

/** Each target of the generated Xcode project as a release builds it, by id. */
export function readTargets(root: string) {
  const sections = getPbxproj(root).hash.project.objects;
  const objects = Object.assign({}, ...Object.values(sections));
  const follow = (references: { value: string }[] = []) =>
    references.map(({ value }) => objects[value]);
  const project = Object.values<any>(sections.PBXProject)[0];
  const targets = follow(project.targets);

  const settingsOf = (target: any) =>
    follow(objects[target.buildConfigurationList].buildConfigurations).find(
      ({ name }) => name === 'Release',
    ).buildSettings;
  const idOf = (target: any) =>
    unquote(settingsOf(target).PRODUCT_BUNDLE_IDENTIFIER);
  const plistAt = (file: string) =>
    readPlist(path.join(root, 'ios', unquote(file)));

  function describe(target: any) {
    const settings = settingsOf(target);
    const copied = follow(target.buildPhases)
      .filter(({ isa }) => isa === 'PBXCopyFilesBuildPhase')
      .flatMap(({ files }) => follow(files).map(({ fileRef }) => fileRef));
    return {
      settings,
      info: plistAt(settings.INFOPLIST_FILE),
      entitlements: plistAt(settings.CODE_SIGN_ENTITLEMENTS),
      embeds: targets
        .filter(({ productReference }) => copied.includes(productReference))
        .map(idOf)
        .sort(),
      /** What Xcode takes from the folders that the target mirrors. */
      files: follow(target.fileSystemSynchronizedGroups).flatMap((group) =>
        readdirSync(path.join(root, 'targets', unquote(group.path))),
      ),
    };
  }

  return Object.fromEntries(
    targets.map((target) => [idOf(target), describe(target)]),
  );
}
