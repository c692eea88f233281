// Usage: npm run test:recordings -- DIRECTORY
// DIRECTORY is one recording, or has one in each subdirectory.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { listRecordedSources } from '../dev/agency/recording';
import { checkRecording } from './recordings/checkRecording';
import { checkRegionRule } from './recordings/checkRegionRule';

function findRecordings(directory: string): string[] {
  const entryNames = existsSync(directory) ? readdirSync(directory) : [];
  return [directory, ...entryNames.map(name => path.join(directory, name))].filter(
    candidate => listRecordedSources(candidate).length > 0,
  );
}

async function checkRecordings(directory: string | undefined): Promise<void> {
  const recordingDirectories = directory === undefined ? [] : findRecordings(directory);
  if (recordingDirectories.length === 0) {
    throw new Error(
      `DIRECTORY or a subdirectory must contain usgs.json.gz or emsc.json.gz, received ${directory}`,
    );
  }
  for (const recordingDirectory of recordingDirectories) {
    console.log(path.basename(recordingDirectory));
    for (const line of await checkRecording(recordingDirectory)) {
      console.log(`  ${line}`);
    }
    console.log(`  ${checkRegionRule(recordingDirectory)}`);
  }
}

checkRecordings(process.argv[2]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
