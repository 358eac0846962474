import {
  CodeGenerator,
  type ConfigPlugin,
  IOSConfig,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

const HEADERS = [
  '#import <RNCallKeep/RNCallKeep.h>',
  '#import <RNVoipPushNotification/RNVoipPushNotificationManager.h>',
];

/** Throws if Expo's template has lost the anchor, and replaces what an earlier prebuild put in. */
const insertAbove = (
  anchor: RegExp,
  src: string,
  tag: string,
  newSrc: string,
) =>
  CodeGenerator.mergeContents({
    src,
    newSrc,
    tag: `staffroom-${tag}`,
    anchor,
    offset: 0,
    comment: '//',
  }).contents;

const withDelegate: ConfigPlugin = config =>
  withAppDelegate(config, async delegate => {
    const atLaunch = insertAbove(
      /let delegate = ReactNativeDelegate\(\)/,
      delegate.modResults.contents,
      'launch',
      '    listenForCalls()',
    );
    delegate.modResults.contents = insertAbove(
      /^class ReactNativeDelegate/,
      atLaunch,
      'pushkit',
      await readFile(path.join(__dirname, 'VoipPushes.swift'), 'utf8'),
    );
    return delegate;
  });

const withBridgingHeader: ConfigPlugin = config =>
  withDangerousMod(config, [
    'ios',
    async project => {
      const folder = IOSConfig.Paths.getSourceRoot(
        project.modRequest.projectRoot,
      );
      const file = path.join(
        folder,
        `${path.basename(folder)}-Bridging-Header.h`,
      );
      const header = await readFile(file, 'utf8');
      await writeFile(
        file,
        insertAbove(/^/, header, 'calls', HEADERS.join('\n')),
      );
      return project;
    },
  ]);

const withVoipPushes: ConfigPlugin = config =>
  withPlugins(config, [withDelegate, withBridgingHeader]);

export default withVoipPushes;
