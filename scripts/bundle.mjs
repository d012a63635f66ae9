// Builds the release bundle of each platform into build/<platform>/ and compiles it to bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;

const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`;

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function buildBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  // Gradle and Xcode also leave the input of the Hermes compiler unminified.
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function checkSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenPaths = sources
    .map(source => relative('.', source).replaceAll(sep, '/'))
    .filter(path => FORBIDDEN_SOURCE.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`${bundlePath} contains development modules:\n${forbiddenPaths.join('\n')}`);
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runCommand(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  checkSources(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}
