import type { IncomingMessage, RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import * as v from 'valibot';

import { SOURCES } from '@/domain/quakeEvent';

import { AGENCY_FAULTS } from './agencyFaults';
import { FakeAgencyServer } from './FakeAgencyServer';
import { readShiftedRecording } from './recording';

const faultRequestSchema = v.object({
  source: v.picklist(SOURCES),
  fault: v.nullable(v.picklist(AGENCY_FAULTS)),
});

export function createPreviewAgencyListener({
  recordingDirectory,
}: {
  recordingDirectory?: string;
}): RequestListener {
  const reports = recordingDirectory ? readShiftedRecording(recordingDirectory, Date.now()) : [];
  const server = new FakeAgencyServer({
    clock: { getNowMs: Date.now },
    baseCatalog: () => reports,
  });
  async function setFault(request: IncomingMessage): Promise<void> {
    const { source, fault } = v.parse(faultRequestSchema, await json(request));
    server.setFault(source, fault);
  }
  return (request, response) =>
    request.method === 'POST'
      ? setFault(request).then(
          () => response.writeHead(204).end(),
          error => response.writeHead(400).end(String(error)),
        )
      : server.requestListener(request, response);
}
