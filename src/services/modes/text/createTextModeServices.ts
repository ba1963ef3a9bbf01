import { watchStore } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import type { LogbookServices } from '../../logbook/createLogbookServices';
import { getDefaultReport } from '../../logbook/qsoModes';
import type { SpotServices } from '../../spots/createSpotServices';
import type { PreferenceStore } from '../../storage/Storage';
import { CwKeyer } from '../cw/CwKeyer';
import { CallerDetector } from '../psk/CallerDetector';
import { Conversation } from './Conversation';
import { Macros } from './Macros';
import type { Variables } from './messageText';
import { getModeFamily, type ModeFamily } from './modem';
import { openTextPreferences, type TextPreferences } from './textPreferences';
import { TextReceiver } from './TextReceiver';
import { TextSender } from './TextSender';

export interface TextModeServices {
  conversations: Record<ModeFamily, Conversation>;
  cwKeyer: CwKeyer;
  macros: Macros;
  /** For a hardware button: ignores an index without a macro, and reports a problem as a refusal. */
  sendCwMacro(macroIndex: number): void;
  textPreferences: PreferenceStore<TextPreferences>;
  textReceiver: TextReceiver;
  textSender: TextSender;
}

type Dependencies = CoreServices & Pick<LogbookServices, 'quickLog'> & Pick<SpotServices, 'spots'>;

/** Builds the services of CW, RTTY and PSK. */
export function createTextModeServices(dependencies: Dependencies): TextModeServices {
  const { getStation, platform, quickLog, storage, transmit } = dependencies;
  const textPreferences = openTextPreferences(storage);
  const macros = new Macros(storage);
  const textReceiver = new TextReceiver(dependencies, textPreferences);
  const cwKeyer = new CwKeyer(dependencies, textPreferences);

  const createConversation = (family: ModeFamily): Conversation => {
    const conversation = new Conversation(platform.clock);
    textReceiver.onText(
      ({ mode, text }) => getModeFamily(mode) === family && conversation.addReceivedText(text),
    );
    watchStore(
      textReceiver.store,
      (state) => state[family].isLocked,
      (isLocked) => !isLocked && conversation.endReception(),
    );
    return conversation;
  };
  const conversations = {
    cw: createConversation('cw'),
    rtty: createConversation('rtty'),
    psk: createConversation('psk'),
  };

  const getVariables = (): Variables => {
    const { callsign, locator } = getStation();
    const { call = '', name = '', rstSent } = quickLog.store.getState().pendingEntry;
    return {
      MYCALL: callsign,
      MYGRID: locator,
      CALL: call,
      RST: rstSent || getDefaultReport('CW'),
      NAME: name,
    };
  };
  const services = { conversations, cwKeyer, macros, textPreferences, textReceiver };
  const textSender = new TextSender({ ...dependencies, ...services, getVariables });

  const sendCwMacro = (macroIndex: number): void => {
    const macro = macros.store.getState().cw[macroIndex];
    const problem = macro && textSender.sendText('CW', macro.text);
    if (!problem || problem.type === 'refused') return;
    transmit.refuse('cw', problem.type === 'wrongRadioMode' ? 'notCwMode' : 'invalidMacro');
  };

  spotPskCallers(dependencies, textReceiver);
  return { ...services, sendCwMacro, textSender };
}

function spotPskCallers(
  { parameters, platform, spots }: Dependencies,
  receiver: TextReceiver,
): void {
  const detector = new CallerDetector();
  receiver.onText(({ mode, text }) => {
    if (getModeFamily(mode) !== 'psk') return;
    for (const { call, isCallingCq } of detector.addText(text)) {
      spots.addSpot({
        source: 'psk',
        call,
        mode,
        freqHz: receiver.getSignalFrequencyHz('psk'),
        dialHz: parameters.store.getState().frequencyHz,
        snr: receiver.store.getState().psk.snrDb,
        comment: isCallingCq ? 'CQ' : undefined,
        at: platform.clock.getEpochMs(),
      });
    }
  });
}
