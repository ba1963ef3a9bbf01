import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import { getTransmitFrequencyHz } from '../radio/RadioState';
import type { Logbook } from './Logbook';
import type { QsoDraft } from './Qso';
import type { QsoForm } from './qsoForm';
import { getDefaultReport } from './qsoModes';
import { DAY_MS } from './utcTime';

/** Tuning further than this from a prefilled station leaves its frequency and mode behind. */
const SAME_STATION_RANGE_HZ = 5_000;
const CLOCK_TOLERANCE_MS = 3_600_000;

export type QuickLogEntry = Partial<
  Pick<
    QsoDraft,
    'call' | 'freqHz' | 'mode' | 'rstSent' | 'rstRcvd' | 'name' | 'grid' | 'state' | 'comment'
  >
>;

/** Collects what is known about the contact in progress, for the quick log sheet. */
export class QuickLog {
  /** The sheet is open while openEntry, its initial values, is set. */
  readonly store = createStore<{ pendingEntry: QuickLogEntry; openEntry?: QuickLogEntry }>(() => ({
    pendingEntry: {},
  }));
  private prefillFrequencyHz = 0;

  constructor(
    private readonly core: Pick<CoreServices, 'connection' | 'parameters' | 'platform'>,
    private readonly logbook: Logbook,
  ) {
    logbook.onQsoLogged(({ call }) => {
      if (call === this.store.getState().pendingEntry.call)
        this.store.setState({ pendingEntry: {} });
    });
  }

  /** Adds to the pending entry. Another call starts a new entry. */
  prefill(entry: QuickLogEntry): void {
    const pendingEntry = this.getPendingEntry();
    const isSameStation = !entry.call || !pendingEntry.call || entry.call === pendingEntry.call;
    const knownValues = Object.entries(entry).filter(([, value]) => value !== undefined);
    this.prefillFrequencyHz = entry.freqHz ?? this.getRadioEntry().freqHz ?? 0;
    this.store.setState({
      pendingEntry: { ...(isSameStation && pendingEntry), ...Object.fromEntries(knownValues) },
    });
  }

  open(entry: QuickLogEntry = {}): void {
    this.prefill(entry);
    this.store.setState(({ pendingEntry }) => ({
      openEntry: { ...this.getRadioEntry(), ...pendingEntry },
    }));
  }

  /** Closes the sheet without logging. What was typed is offered again when it next opens. */
  close({ call, name, grid, state, comment, mode, rstSent, rstRcvd }: QsoForm): void {
    const omitDefault = (report: string): string | undefined =>
      report === getDefaultReport(mode) ? undefined : report;
    this.prefill({
      call,
      name,
      grid,
      state,
      comment,
      rstSent: omitDefault(rstSent),
      rstRcvd: omitDefault(rstRcvd),
    });
    this.store.setState({ openEntry: undefined });
  }

  /** Logs draft and closes the sheet. The sheet has no date field, so a later time means yesterday. */
  async saveQso(draft: QsoDraft & { startAt: number }): Promise<void> {
    const isInFuture = draft.startAt > this.core.platform.clock.getEpochMs() + CLOCK_TOLERANCE_MS;
    await this.logbook.logQso({ ...draft, startAt: draft.startAt - (isInFuture ? DAY_MS : 0) });
    this.store.setState({ pendingEntry: {}, openEntry: undefined });
  }

  /** Returns the radio's frequency and mode, or nothing while no radio is connected. */
  getRadioEntry(): QuickLogEntry {
    const { link } = this.core.connection.store.getState();
    if (link !== 'connected' && link !== 'lost') return {};
    const state = this.core.parameters.store.getState();
    const isSidebandData = state.mode.isData && state.mode.name === 'USB';
    return {
      freqHz: getTransmitFrequencyHz(state),
      mode: isSidebandData ? 'FT8' : state.mode.name,
    };
  }

  private getPendingEntry(): QuickLogEntry {
    const { pendingEntry } = this.store.getState();
    const { freqHz: radioFrequencyHz = this.prefillFrequencyHz } = this.getRadioEntry();
    if (Math.abs(radioFrequencyHz - this.prefillFrequencyHz) <= SAME_STATION_RANGE_HZ)
      return pendingEntry;
    const { freqHz, mode, ...stationDetails } = pendingEntry;
    return stationDetails;
  }
}
