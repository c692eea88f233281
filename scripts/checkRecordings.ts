import { checkArchive } from './recordings/checkArchive';

// Usage: npm run test:recordings -- DIRECTORY
// Checks each recording in DIRECTORY and its subdirectories.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { listRecordedEventIds } from '../dev/agency/details/recordedDetails';
import { listRecordedSources } from '../dev/agency/recording';
import { checkEventDetails } from './recordings/checkEventDetails';
import { checkRecording } from './recordings/checkRecording';
import { checkRegionRule } from './recordings/checkRegionRule';

interface Recording {
  name: string;
  /** Returns the lines to print, or throws. */
  runCheck: () => string[] | Promise<string[]>;
}

function findRecordings(directory: string): Recording[] {
  const name = path.basename(directory);
  if (listRecordedSources(directory).length > 0) {
    return [
      {
        name,
        runCheck: async () => [
          ...(await checkRecording(directory)),
          ...(await checkArchive(directory)),
          checkRegionRule(directory),
        ],
      },
    ];
  }
  if (listRecordedEventIds(directory).length > 0) {
    return [{ name, runCheck: () => checkEventDetails(directory) }];
  }
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .flatMap(entry => findRecordings(path.join(directory, entry.name)));
}

async function checkRecordings(directory: string | undefined): Promise<void> {
  const recordings = directory && existsSync(directory) ? findRecordings(directory) : [];
  if (recordings.length === 0) {
    throw new Error(`DIRECTORY must contain a recording, received ${directory}`);
  }
  for (const { name, runCheck } of recordings) {
    console.log(name);
    for (const line of await runCheck()) {
      console.log(`  ${line}`);
    }
  }
}

checkRecordings(process.argv[2]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
