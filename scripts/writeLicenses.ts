/** Writes the licenses of the app's dependencies and of every package in its phone bundles. */
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';
import { exportNativeBundles, listBundleSources, PLATFORMS } from './nativeBundles';
import { ROOT_DIRECTORY } from './prerequisites';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/assets/licenses.json');
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE = /^(licen[cs]e|copying|notice)/i;

function listBundledPackageDirectories(): string[] {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'maju-licenses-'));
  process.on('exit', () => rmSync(exportDirectory, { recursive: true, force: true }));
  exportNativeBundles(exportDirectory);
  return PLATFORMS.flatMap((platform) => listBundleSources(exportDirectory, platform)).flatMap(
    (source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? [],
  );
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\s*\n\s*\n\s*/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}

function readPackage(relativeDirectory: string): { name: string; license: string; text: string } {
  const directory = path.join(ROOT_DIRECTORY, relativeDirectory);
  const readFile = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const { name, license = '' } = JSON.parse(readFile('package.json'));
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE.test(fileName))
    .map(readFile);
  const reference = `${license}\n\nhttps://www.npmjs.com/package/${name}`;
  return { name, license, text: unwrapParagraphs(texts.join('\n\n') || reference) };
}

const directories = new Set([
  ...listBundledPackageDirectories(),
  ...Object.keys(dependencies).map((name) => `/node_modules/${name}`),
]);
const packagesByName = new Map([...directories].map(readPackage).map((item) => [item.name, item]));
const sortedPackages = [...packagesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
const texts = [...new Set(sortedPackages.map(({ text }) => text))];
const packages = sortedPackages.map(({ name, license, text }) => ({
  name,
  license,
  textIndex: texts.indexOf(text),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
