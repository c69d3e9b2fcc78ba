// Runs several test files on one copy of the app. Loading and warming up a copy for each took most of the run.
// The hooks of these two must cover every file, and not only the first that imports them.
import './app';
import './timeouts';

for (const { name, path } of host.filesInShare()) describe(name, () => void require(path));
