import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CivClient } from '../civ/CivClient';
import { COMMAND } from '../civ/commands';
import { type Sweep, SweepAssembler } from '../civ/SweepAssembler';
import { Emitter } from '../common/Emitter';
import { clamp, type FrequencyRange } from '../common/numbers';
import { watchStore } from '../common/stores';
import type { RadioConnection } from './RadioConnection';
import type { RadioParameters } from './RadioParameters';

interface ScopeState {
  range?: FrequencyRange;
  /** A radio on USB refuses to send its scope unless its port is unlinked and at 115200 baud. */
  isRefused?: boolean;
}

/** Turns the radio's spectrum scope on for each connection and publishes its sweeps. */
export class Scope {
  /** Changes only when the frequency axis does, so React may subscribe to it. */
  readonly store = createStore<ScopeState>(() => ({}));
  private readonly sweepEmitter = new Emitter<Sweep>();
  readonly onSweep = this.sweepEmitter.subscribe;

  constructor(
    private readonly civ: CivClient,
    private readonly connection: RadioConnection,
    private readonly parameters: RadioParameters,
  ) {
    const assembler = new SweepAssembler();
    civ.onScopeData((data) => {
      const sweep = assembler.addDivision(data);
      if (!sweep || sweep.amplitudes.length !== connection.model?.scope.pointCount) return;
      if (!shallow(sweep.range, this.store.getState().range))
        this.store.setState({ range: sweep.range });
      this.sweepEmitter.emit(sweep);
    });
    connection.onLinkChange((link) => {
      if (link === 'connecting') this.store.setState({}, true);
      if (link !== 'connected') return;
      this.showMainScope();
      void civ.write(COMMAND.scopeOn);
      void civ.write(COMMAND.scopeCenterMode);
      void civ
        .write(COMMAND.scopeOutputOn)
        .then(({ status }) => this.store.setState({ isRefused: status === 'refused' }));
    });
    // The radio's scope follows the selection on its panel.
    watchStore(
      parameters.store,
      (state) => state.isSubSelected,
      () => this.showMainScope(),
    );
    connection.addDisconnectTask(async () => {
      await civ.write(COMMAND.scopeOutputOff);
    });
  }

  /** Moves through the model's spans; a positive stepCount widens the view. */
  changeSpan(stepCount: number): void {
    const spansHz = this.connection.model?.scope.halfSpansHz;
    if (!spansHz) return;
    const index = spansHz.indexOf(this.parameters.store.getState().scopeHalfSpanHz) + stepCount;
    void this.parameters.write('scopeHalfSpanHz', spansHz[clamp(index, 0, spansHz.length - 1)]);
  }

  private showMainScope(): void {
    if (this.connection.model?.receiverCount === 2) void this.civ.write(COMMAND.scopeOnMain);
  }
}
