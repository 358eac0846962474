import {
  type ConfigPlugin,
  withAppBuildGradle,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';
import {readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

const SOURCES = 'src/main/java/io/wazo/callkeep';
const MARK = '// Patched for Staffroom.';

/** Each fix cuts what its pattern matches out of react-native-callkeep 4.3.16. */
const CUTS = {
  'RNCallKeepModule.java': [
    // React Native refuses to load a module that exports one name twice.
    / *@ReactMethod\n(?= *public void (displayIncomingCall|startCall)\(String uuid, String number, String callerName\))/g,
    // Swiping the app away would kill the socket and location sharing with it.
    /.*will kill the android process.*\n.*Process\.killProcess.*\n/g,
    // On Android 11 and older, this listener blocks the thread before the phone rings.
    / *this\.listenToNativeCallsState\(\);\n/g,
  ],
  'VoiceConnectionService.java': [
    // This lookup throws without READ_PHONE_NUMBERS, and matters only to self-managed calls.
    /^ {8}if\(Build\.VERSION\.SDK_INT >= Build\.VERSION_CODES\.O\) \{\n.*\n.*\n.*telecomManager\.getPhoneAccount\([^]*?^ {8}\}\n/gm,
  ],
};

const GRADLE_GUARD = `
// Installing packages again undoes the patch.
if (!project(':react-native-callkeep').file('${SOURCES}/RNCallKeepModule.java').text.startsWith('${MARK}')) {
    throw new GradleException('react-native-callkeep is not patched. Run "npx expo prebuild" again.')
}
`;

async function patch(file: string, cuts: RegExp[]) {
  let java = await readFile(file, 'utf8');
  if (java.startsWith(MARK)) return;
  for (const cut of cuts) {
    if (java.search(cut) < 0)
      throw new Error(`The patch no longer fits ${file}: ${cut} is not there.`);
    java = java.replace(cut, '');
  }
  // A new file, since a package manager may have linked the old one into other projects.
  await writeFile(`${file}.patched`, `${MARK}\n${java}`);
  await rename(`${file}.patched`, file);
}

const withPatch: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async project => {
      const library = path.dirname(
        require.resolve('react-native-callkeep/package.json', {
          paths: [project.modRequest.projectRoot],
        }),
      );
      for (const [name, cuts] of Object.entries(CUTS))
        await patch(path.join(library, 'android', SOURCES, name), cuts);
      return project;
    },
  ]);

const withGuard: ConfigPlugin = config =>
  withAppBuildGradle(config, gradle => {
    if (!gradle.modResults.contents.includes(GRADLE_GUARD))
      gradle.modResults.contents += GRADLE_GUARD;
    return gradle;
  });

/** Patches at prebuild, because an install script would also run for those who install only the server. */
const withPatchedCallKeep: ConfigPlugin = config =>
  withPlugins(config, [withPatch, withGuard]);

export default withPatchedCallKeep;
