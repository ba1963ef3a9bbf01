import { watchStore } from '../../common/stores';
import type { RadioConnection } from '../../radio/RadioConnection';

const READING_COUNT = 20;

/** Estimates the one-way delay to the radio from the shortest recent round trip, which no stall inflates. */
export class NetworkDelay {
  private roundTripsMs: number[] = [];

  constructor(connection: RadioConnection) {
    watchStore(
      connection.store,
      (state) => state.roundTripMs,
      (roundTripMs) => {
        this.roundTripsMs =
          roundTripMs === undefined
            ? []
            : [...this.roundTripsMs, roundTripMs].slice(-READING_COUNT);
      },
    );
  }

  get delayMs(): number {
    return this.roundTripsMs.length > 0 ? Math.min(...this.roundTripsMs) / 2 : 0;
  }
}
