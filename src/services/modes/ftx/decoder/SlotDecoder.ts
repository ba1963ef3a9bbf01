import type { Task } from '../../../scheduling/TaskRunner';
import { FTX_SAMPLE_RATE_HZ } from '../ftxModes';
import { parseMessage } from '../message/parseMessage';
import { CandidateDecoder, type DecodedSignal } from './CandidateDecoder';
import { Channelizer } from './Channelizer';
import type { SlotDecoderOptions } from './decoderTypes';
import { Hypotheses } from './Hypotheses';
import { MessageSearch } from './MessageSearch';
import type { NoiseFloor } from './NoiseFloor';
import { SearchSchedule } from './SearchSchedule';
import { SignalSearch } from './SignalSearch';
import { SubBands } from './SubBands';

const { max, min, round } = Math;

const SAMPLES_PER_MS = FTX_SAMPLE_RATE_HZ / 1000;
const DEFAULT_FREQUENCY_RANGE = { lowerHz: 150, upperHz: 3_090 };

interface Stages {
  channelizer: Channelizer;
  hypotheses: Hypotheses;
  search: SignalSearch;
}

/**
 * Decodes one slot of FT8 or FT4 while its audio arrives.
 *
 * Channelizer → SubBands → Spectrogram → CoarseSync → FineSync → CandidateDecoder → MessageSearch
 *                  ↑                                                                     │
 *                  └───────────────────────────── Subtractor ←───────────────────────────┘
 */
export class SlotDecoder {
  private readonly schedule: SearchSchedule;
  private readonly audio: Float32Array;
  private receivedLength = 0;
  private hasAudioEnded = false;
  private isFinished = false;
  private stages?: Stages;

  constructor(private readonly options: SlotDecoderOptions) {
    this.schedule = new SearchSchedule(options.mode);
    this.audio = new Float32Array(SAMPLES_PER_MS * this.schedule.timing.endMs);
  }

  get hasPendingWork(): boolean {
    return !this.isFinished && (this.hasAudioEnded || this.hasNextBlock);
  }

  /**
   * Copies audio at FTX_SAMPLE_RATE_HZ. startIndex is an integer and counts from the start of the
   * slot. Gaps are silence, and samples outside the slot are ignored.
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
      const stages = (this.stages ??= yield* this.createStages());
      stages.search.coarseSync.reopenIncomplete();
      while (this.hasNextBlock) yield* stages.channelizer.processNextBlock(this.audio);
      const isLastSearch = this.hasAudioEnded;
      yield* this.searchForPartner(stages, isLastSearch);
      yield* this.searchBandIfDue(stages, isLastSearch);
      this.isFinished = isLastSearch;
    }
    // The stages hold about 2 MB.
    if (this.isFinished) this.stages = undefined;
  }

  private get hasNextBlock(): boolean {
    if (!this.stages) return this.receivedLength > 0;
    const { processedLength, requiredLength } = this.stages.channelizer;
    return this.hasAudioEnded
      ? this.receivedLength > processedLength
      : this.receivedLength >= requiredLength;
  }

  private *createStages(): Task<Stages> {
    const { mode, hashTable, earlierDecodes = [], frequencyRange } = this.options;
    const subBands = new SubBands(mode, frequencyRange ?? DEFAULT_FREQUENCY_RANGE);
    yield;
    const channelizer = new Channelizer(subBands);
    const hypotheses = new Hypotheses(mode, earlierDecodes);
    yield;
    const messageSearch = new MessageSearch(mode, hashTable, hypotheses);
    yield;
    const search = new SignalSearch(
      subBands,
      new CandidateDecoder(subBands, messageSearch),
      this.schedule.timing.maxTimeOffsetMs,
      (signal) => this.reportSignal(signal, subBands, channelizer.noiseFloor),
    );
    yield;
    for (const { frequencyHz, timeOffsetSeconds } of earlierDecodes) {
      search.coarseSync.expectSignal(frequencyHz, 1000 * timeOffsetSeconds);
    }
    return { channelizer, hypotheses, search };
  }

  /** Runs after every block of audio, ahead of the rest of the band. */
  private *searchForPartner({ hypotheses, search }: Stages, isLastSearch: boolean): Task<void> {
    const { mode, hashTable } = this.options;
    const context = this.options.getQsoContext?.();
    if (!context) return;
    hypotheses.context = context;
    hashTable.setQsoCallsigns(context.ownCallsign, context.partnerCallsign);
    if (context.priorityFrequencyHz === undefined) return;
    search.coarseSync.expectSignal(context.priorityFrequencyHz);
    const lowerHz = context.priorityFrequencyHz - mode.toneSpacingHz;
    const upperHz = context.priorityFrequencyHz + mode.toneSpacingHz;
    yield* search.searchRange({ lowerHz, upperHz }, isLastSearch);
  }

  private *searchBandIfDue({ channelizer, search }: Stages, isLastSearch: boolean): Task<void> {
    const { frequencyRange = DEFAULT_FREQUENCY_RANGE } = this.options;
    const audioMs = channelizer.processedLength / SAMPLES_PER_MS;
    if (!this.schedule.advanceTo(audioMs) && !isLastSearch) return;
    yield* search.searchRange(frequencyRange, isLastSearch);
  }

  private reportSignal(signal: DecodedSignal, subBands: SubBands, noiseFloor: NoiseFloor): void {
    const { mode, hashTable } = this.options;
    const { message, isLowConfidence } = signal;
    for (const { addressee, sender } of isLowConfidence ? [] : parseMessage(message)) {
      if (addressee) hashTable.addCallsign(addressee);
      if (sender) hashTable.addCallsign(sender);
    }
    const timeOffsetMs =
      round((1000 * signal.startSample) / subBands.sampleRateHz) - mode.waveformStartMs;
    this.schedule.addTimeOffset(timeOffsetMs);
    this.options.onDecode({
      message,
      snrDb: noiseFloor.getSnrDb(
        signal.frequencyHz + mode.bandwidthHz / 2,
        signal.tonePower,
        mode.toneSpacingHz,
      ),
      timeOffsetSeconds: timeOffsetMs / 1000,
      frequencyHz: round(signal.frequencyHz),
      isLowConfidence,
    });
  }
}
