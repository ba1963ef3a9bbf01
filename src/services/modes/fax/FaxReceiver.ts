import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createId } from '../../common/createId';
import type { Unsubscribe } from '../../common/Emitter';
import { watchStore } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import { encodePng, type GrayImage } from '../../files/encodePng';
import type { Task } from '../../scheduling/TaskRunner';
import type { PreferenceStore } from '../../storage/Storage';
import { createThumbnail } from './createThumbnail';
import { type FaxAdjustment, type FaxChart, NO_ADJUSTMENT } from './FaxChart';
import { FaxDecoder } from './FaxDecoder';
import { DEFAULT_LINE_RATE_LPM, LINE_RATES_LPM, type LineRateLpm } from './faxFormat';
import type { FaxGallery, FaxImage } from './FaxGallery';
import { findFaxStation, getFaxDialHz, isSameFaxChannel } from './faxStations';

/** Anything shorter is a false start, and is not stored. */
const MIN_ROW_COUNT = 4;

const faxPreferencesSchema = z.object({ lineRateLpm: z.literal(LINE_RATES_LPM) });

export type FaxDependencies = Pick<
  CoreServices,
  'connection' | 'decoderAudio' | 'parameters' | 'platform' | 'storage' | 'taskRunner' | 'tuning'
>;

export interface ChartView {
  id: string;
  image: GrayImage;
  /** Increases whenever rows that were already drawn have changed. */
  revision: number;
  lineRateLpm: LineRateLpm;
  automaticSlantPpm: number;
}

export interface FaxState {
  phase: 'waiting' | 'phasing' | 'receiving';
  /** The chart that is being received, or else the last one. */
  chart?: ChartView;
  adjustment: FaxAdjustment;
  hasSaveFailed: boolean;
}

interface Reception {
  chart: FaxChart;
  fields: Pick<FaxImage, 'id' | 'startedAt' | 'freqHz' | 'isPartial'>;
  hasEnded: boolean;
  needsDrawing: boolean;
  needsSaving: boolean;
  isTaskRunning: boolean;
}

/**
 * Receives charts into the gallery. It listens while the Fax tab is visible, on a station's
 * frequency, and on the frequency of the last chart.
 */
export class FaxReceiver {
  readonly store = createStore<FaxState>(() => ({
    phase: 'waiting',
    adjustment: NO_ADJUSTMENT,
    hasSaveFailed: false,
  }));
  readonly preferences: PreferenceStore<z.infer<typeof faxPreferencesSchema>>;

  private listener?: { decoder: FaxDecoder; dialHz: number; unsubscribe: Unsubscribe };
  private reception?: Reception;
  private isVisible = false;

  constructor(
    private readonly dependencies: FaxDependencies,
    private readonly gallery: FaxGallery,
  ) {
    const { connection, parameters, platform, storage } = dependencies;
    this.preferences = storage.openPreferences({
      key: 'fax',
      schema: faxPreferencesSchema,
      defaults: { lineRateLpm: DEFAULT_LINE_RATE_LPM },
    });
    const updateListener = (): void => this.updateListener();
    connection.onLinkChange(updateListener);
    watchStore(parameters.store, (state) => state.frequencyHz, updateListener);
    watchStore(parameters.store, (state) => state.mode.name, updateListener);
    platform.lifecycle.onChange((state) => {
      // The system may end the app at any time in the background.
      if (state === 'background' && this.reception?.hasEnded === false) this.saveChart();
    });
    watchStore(
      gallery.store,
      (images) => images.find(({ id }) => id === this.reception?.fields.id),
      (image, previousImage) => {
        if (!image && previousImage?.id === this.reception?.fields.id) this.dismissEndedChart();
      },
    );
  }

  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    this.updateListener();
  }

  tuneToStation(frequencyKhz: number): void {
    void this.dependencies.tuning.tuneTo(getFaxDialHz(frequencyKhz), 'USB');
  }

  /** Also selects USB, the only mode in which the receiver listens. */
  async startChart(): Promise<void> {
    if (!this.listener) await this.dependencies.tuning.setMode({ name: 'USB' });
    this.listener?.decoder.startChart();
  }

  stopChart(): void {
    this.listener?.decoder.endChart();
  }

  /** Also applies to the chart that is being received. */
  setLineRate(lineRateLpm: LineRateLpm): void {
    this.preferences.update({ lineRateLpm });
    if (this.reception?.hasEnded !== false) return;
    this.reception.chart.setLineRate(lineRateLpm);
    this.requestDrawing(this.reception);
  }

  adjustChart(changes: Partial<FaxAdjustment>): void {
    const { reception } = this;
    if (!reception) return;
    reception.chart.adjustment = { ...reception.chart.adjustment, ...changes };
    reception.needsSaving ||= reception.hasEnded;
    this.store.setState({ adjustment: reception.chart.adjustment });
    this.requestDrawing(reception);
  }

  saveChart(): void {
    if (!this.reception) return;
    this.reception.needsSaving = true;
    this.requestDrawing(this.reception);
  }

  private updateListener(): void {
    const { connection, parameters } = this.dependencies;
    const { frequencyHz, mode } = parameters.store.getState();
    const isOnChannel =
      findFaxStation(frequencyHz) !== undefined ||
      (this.reception !== undefined && isSameFaxChannel(this.reception.fields.freqHz, frequencyHz));
    const shouldListen =
      connection.store.getState().link === 'connected' &&
      mode.name === 'USB' &&
      (this.isVisible || isOnChannel);

    if (this.listener && !(shouldListen && isSameFaxChannel(this.listener.dialHz, frequencyHz))) {
      this.listener.decoder.endChart();
      this.listener.unsubscribe();
      this.listener = undefined;
    }
    if (shouldListen && !this.listener) this.startListener(frequencyHz);
  }

  private startListener(dialHz: number): void {
    const decoder = new FaxDecoder({
      getLineRateLpm: () => this.preferences.getState().lineRateLpm,
      onChartStart: (chart) => this.handleChartStart(chart),
      onChartEnd: (hasStopTone) => this.handleChartEnd(hasStopTone),
    });
    const unsubscribe = this.dependencies.decoderAudio.onBlock(({ samples }) => {
      const previousLineCount = this.reception?.chart.lineCount;
      decoder.addSamples(samples);
      const { reception } = this;
      if (!reception || reception.hasEnded) return;
      const phase = decoder.isPhasing ? 'phasing' : 'receiving';
      if (phase !== this.store.getState().phase) this.store.setState({ phase });
      if (reception.chart.lineCount !== previousLineCount) this.requestDrawing(reception);
    });
    this.listener = { decoder, dialHz, unsubscribe };
  }

  private handleChartStart(chart: FaxChart): void {
    const { parameters, platform } = this.dependencies;
    this.reception = {
      chart,
      fields: {
        id: createId(platform.random),
        startedAt: new Date(platform.clock.getEpochMs()).toISOString(),
        freqHz: parameters.store.getState().frequencyHz,
        isPartial: true,
      },
      hasEnded: false,
      needsDrawing: false,
      needsSaving: false,
      isTaskRunning: false,
    };
    this.store.setState(
      { phase: 'receiving', adjustment: NO_ADJUSTMENT, hasSaveFailed: false },
      true,
    );
  }

  private handleChartEnd(hasStopTone: boolean): void {
    if (!this.reception) return;
    this.reception.hasEnded = true;
    this.reception.fields.isPartial = !hasStopTone;
    this.store.setState({ phase: 'waiting' });
    this.saveChart();
  }

  private dismissEndedChart(): void {
    if (!this.reception?.hasEnded) return;
    this.reception = undefined;
    this.store.setState({ chart: undefined, hasSaveFailed: false });
  }

  private requestDrawing(reception: Reception): void {
    reception.needsDrawing = true;
    if (reception.isTaskRunning) return;
    reception.isTaskRunning = true;
    void this.dependencies.taskRunner.runTask(this.drawAndSave(reception));
  }

  /** Requests that arrive while it runs are merged into one more round. */
  private *drawAndSave(reception: Reception): Task<void> {
    const { chart, fields } = reception;
    while (reception.needsDrawing) {
      reception.needsDrawing = false;
      yield* chart.updateImage(reception.hasEnded);
      const { image, revision, lineRateLpm, automaticSlantPpm } = chart;
      if (reception === this.reception) {
        this.store.setState({
          chart: { id: fields.id, image, revision, lineRateLpm, automaticSlantPpm },
        });
      }
      if (reception.needsSaving && !reception.needsDrawing) {
        reception.needsSaving = false;
        if (image.height >= MIN_ROW_COUNT) yield* this.storeImage(reception);
        else if (reception === this.reception) this.dismissEndedChart();
      }
    }
    reception.isTaskRunning = false;
  }

  private *storeImage({ chart: { image, lineRateLpm }, fields }: Reception): Task<void> {
    const pngBytes = yield* encodePng(image);
    const thumbnailBytes = yield* encodePng(yield* createThumbnail(image));
    try {
      this.gallery.storeImage(
        { ...fields, lpm: lineRateLpm, lineCount: image.height },
        pngBytes,
        thumbnailBytes,
      );
      this.store.setState({ hasSaveFailed: false });
    } catch {
      this.store.setState({ hasSaveFailed: true });
    }
  }
}
