// Which tests run under which preset, and which share a file's modules.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const FOLDER = path.join(module.path, '..');
const WHOLE_FILES = /\b(articles|kit|pass|reminders)\.test\.tsx\b/;
const SINGLE_TESTS = /\bcheck \d+:|on both platforms/;

/** The iOS preset runs every test. The Android one repeats the acceptance checks and what differs by platform. */
exports.runsOnAndroid = (file, words) => WHOLE_FILES.test(file) || SINGLE_TESTS.test(words);

const files = readdirSync(FOLDER)
  .filter((name) => /\.test\.tsx?$/.test(name))
  .map((name) => ({
    name,
    path: path.join(FOLDER, name),
    text: readFileSync(path.join(FOLDER, name), 'utf8'),
  }));

const filesFor = (platform) =>
  files.filter(({ name, text }) => platform === 'ios' || exports.runsOnAndroid(name, text));

/** One that mocks a module for itself needs modules of its own. */
const canShare = ({ text }) => text.includes('./support/app') && !text.includes('jest.mock(');

const sharesFor = (platform) =>
  readdirSync(path.join(FOLDER, 'shares'))
    .filter((name) => name.startsWith(platform))
    .map((name) => path.join(FOLDER, 'shares', name));

/** What Jest is to run: each file apart, or the shares and the files that cannot be in one. */
exports.entryFiles = (platform, { together }) => [
  ...(together ? sharesFor(platform) : []),
  ...filesFor(platform).flatMap((file) => (together && canShare(file) ? [] : file.path)),
];

/** The files are dealt out by size, so that the shares take about as long. */
exports.filesInShare = (share) => {
  const platform = path.basename(share).match(/^[a-z]+/)[0];
  const shares = sharesFor(platform);
  return filesFor(platform)
    .filter(canShare)
    .sort((a, b) => b.text.length - a.text.length)
    .filter((_, index) => shares[index % shares.length] === share);
};
