// The iOS preset runs every test. The Android one repeats the acceptance checks and what differs by platform.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const FOLDER = path.join(module.path, '..');
const WHOLE_FILES = /\b(articles|kit|pass|reminders)\.test\.tsx$/;
const SINGLE_TESTS = /\bcheck \d+:|on both platforms/;

exports.runsOnAndroid = (file, words) => WHOLE_FILES.test(file) || SINGLE_TESTS.test(words);

exports.androidFiles = readdirSync(FOLDER)
  .filter((name) => /\.test\.tsx?$/.test(name))
  .map((name) => path.join(FOLDER, name))
  .filter((file) => exports.runsOnAndroid(file, readFileSync(file, 'utf8')));
