// Sending a photo of a paper card to be read.
import type { ScanReply } from '@carryover/core/protocol/scans';
import type { ScanJob } from '../scan/job';
import { request } from './request';

/** 250 KB takes about 80 seconds at 25 kbit/s, and other cards may be ahead of it. */
const UPLOAD_TIMEOUT_MS = 180_000;

export const scansApi = {
  /** With no photo, it asks for the result of an earlier upload. */
  read({ id, roundId, foursome }: ScanJob, photo: Blob | null, signal: AbortSignal): Promise<ScanReply> {
    const body = new FormData();
    body.append('id', id);
    body.append('roundId', roundId);
    body.append('foursome', String(foursome));
    if (photo !== null) body.append('photo', photo);
    return request('POST', '/scans', { body, roundId, signal, timeoutMs: UPLOAD_TIMEOUT_MS });
  },
};
