import type { Task } from '../../../scheduling/TaskRunner';
import { FTX_SAMPLE_RATE_HZ, type FtxModeName } from '../ftxModes';
import { parseMessage } from '../message/parseMessage';
import { CandidateDecoder, type DecodedSignal } from './CandidateDecoder';
import { Channelizer } from './Channelizer';
import type { SlotDecoderOptions } from './decoderTypes';
import { Hypotheses } from './Hypotheses';
import type { NoiseFloor } from './NoiseFloor';
import { SignalSearch } from './SignalSearch';
import { SubBands } from './SubBands';

const { max, min, round } = Math;

const SAMPLES_PER_MS = FTX_SAMPLE_RATE_HZ / 1000;
const DEFAULT_FREQUENCY_RANGE = { lowerHz: 150, upperHz: 3_090 };
const FT8_EARLY_MS = 11_500;
const FT8_MAIN_MS = 13_900;

interface Schedule {
  maxTimeOffsetMs: number;
  /** The slot times at which the whole band is searched. Later audio is ignored. */
  searchTimesMs: readonly number[];
}

const SCHEDULES: Record<FtxModeName, Schedule> = {
  FT8: { maxTimeOffsetMs: 2_500, searchTimesMs: [FT8_EARLY_MS, FT8_MAIN_MS, 15_000] },
  FT4: { maxTimeOffsetMs: 1_050, searchTimesMs: [5_900, 6_600] },
};

interface Stages {
  channelizer: Channelizer;
  search: SignalSearch;
}

/** Decodes one slot of FT8 or FT4 while its audio arrives. */
export class SlotDecoder {
  /** The slot time of the audio that the last finished search of the whole band covered. */
  searchedUntilMs = 0;

  private readonly schedule: Schedule;
  private readonly audio: Float32Array;
  private receivedLength = 0;
  private hasAudioEnded = false;
  private isFinished = false;
  private stages?: Stages;

  constructor(private readonly options: SlotDecoderOptions) {
    this.schedule = SCHEDULES[options.mode.name];
    this.audio = new Float32Array(SAMPLES_PER_MS * max(...this.schedule.searchTimesMs));
  }

  get hasPendingWork(): boolean {
    const requiredLength = this.stages?.channelizer.requiredLength ?? 1;
    return !this.isFinished && (this.hasAudioEnded || this.receivedLength >= requiredLength);
  }

  /**
   * Copies audio at FTX_SAMPLE_RATE_HZ. startIndex counts from the start of the slot. Gaps are
   * silence, and samples outside the slot are ignored.
   */
  addSamples(samples: Float32Array, startIndex: number): void {
    const first = max(startIndex, 0);
    const end = min(startIndex + samples.length, this.audio.length);
    if (this.hasAudioEnded || first >= end) return;
    this.audio.set(samples.subarray(first - startIndex, end - startIndex), first);
    this.receivedLength = max(this.receivedLength, end);
    if (end === this.audio.length) this.endAudio();
  }

  /** Makes the last search due. */
  endAudio(): void {
    this.hasAudioEnded = true;
  }

  /** Works until hasPendingWork is false. Only one such task may run at a time. */
  *runPendingWork(): Task<void> {
    while (this.hasPendingWork) {
      const { channelizer, search } = (this.stages ??= yield* this.createStages());
      search.prepareForAudio();
      while (
        this.hasAudioEnded
          ? channelizer.processedLength < this.receivedLength
          : channelizer.requiredLength <= this.receivedLength
      ) {
        yield* channelizer.processNextBlock(this.audio);
      }
      const isLastSearch = this.hasAudioEnded;
      yield* this.runDueSearches(
        search,
        channelizer.processedLength / SAMPLES_PER_MS,
        isLastSearch,
      );
      this.isFinished = isLastSearch;
    }
  }

  private *createStages(): Task<Stages> {
    const {
      mode,
      hashTable,
      earlierDecodes = [],
      frequencyRange = DEFAULT_FREQUENCY_RANGE,
    } = this.options;
    const subBands = new SubBands(mode, frequencyRange);
    yield;
    const channelizer = new Channelizer(subBands);
    yield;
    const hypotheses = new Hypotheses(mode, earlierDecodes);
    yield;
    const candidateDecoder = new CandidateDecoder(subBands, hashTable, hypotheses);
    yield;
    const search = new SignalSearch(
      subBands,
      candidateDecoder,
      this.schedule.maxTimeOffsetMs,
      (signal) => this.reportSignal(signal, subBands, channelizer.noiseFloor),
    );
    yield;
    return { channelizer, search };
  }

  /** The partner's frequency is searched after every block, and ahead of the rest of the band. */
  private *runDueSearches(
    search: SignalSearch,
    audioMs: number,
    isLastSearch: boolean,
  ): Task<void> {
    const { mode, frequencyRange = DEFAULT_FREQUENCY_RANGE } = this.options;
    const context = this.options.getQsoContext?.() ?? {};
    if (this.options.getQsoContext)
      this.options.hashTable.setQsoCallsigns(context.ownCallsign, context.partnerCallsign);
    if (context.priorityFrequencyHz !== undefined) {
      const lowerHz = context.priorityFrequencyHz - mode.toneSpacingHz;
      const upperHz = context.priorityFrequencyHz + mode.toneSpacingHz;
      yield* search.searchRange({ lowerHz, upperHz }, context, isLastSearch);
    }
    const isDue = this.schedule.searchTimesMs.some(
      (timeMs) => timeMs > this.searchedUntilMs && timeMs <= audioMs,
    );
    if (!isDue && !isLastSearch) return;
    yield* search.searchRange(frequencyRange, context, isLastSearch);
    this.searchedUntilMs = isLastSearch ? mode.slotMs : audioMs;
  }

  private reportSignal(signal: DecodedSignal, subBands: SubBands, noiseFloor: NoiseFloor): void {
    const { mode, hashTable } = this.options;
    const { message, frequencyHz, isLowConfidence } = signal;
    for (const { addressee, sender } of parseMessage(message)) {
      for (const callsign of [addressee, sender]) {
        if (callsign && !isLowConfidence) hashTable.addCallsign(callsign);
      }
    }
    const startMs = (1000 * signal.startSample) / subBands.sampleRateHz;
    this.options.onDecode({
      message,
      snrDb: noiseFloor.getSnrDb(frequencyHz, signal.tonePower, mode.toneSpacingHz),
      timeOffsetSeconds: (round(startMs) - mode.waveformStartMs) / 1000,
      frequencyHz: round(frequencyHz),
      isLowConfidence,
    });
  }
}
