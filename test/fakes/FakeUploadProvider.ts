import { HttpError } from '../../src/services/platform/HttpClient';
import { waitForDelay } from '../../src/services/scheduling/waitForDelay';

/** An UploadProvider whose behavior is "accept", "reject", "timeout" or "unreachable". */
export class FakeUploadProvider {
  batchSize = 2;
  behavior = 'accept';
  target = { callsign: 'DL1XYZ', locator: 'JO62qm' };
  receivedCalls = [];

  constructor(private readonly clock) {}

  getTarget() {
    return this.target;
  }

  async send(qsos) {
    await waitForDelay(this.clock, 1_000);
    if (this.behavior === 'timeout' || this.behavior === 'unreachable') {
      throw new HttpError(this.behavior, 'No response from the fake');
    }
    this.receivedCalls.push(...qsos.map(({ call }) => call));
    return qsos.map(() =>
      this.behavior === 'accept'
        ? { status: 'accepted' }
        : { status: 'rejected', reason: 'Unknown band' },
    );
  }
}
