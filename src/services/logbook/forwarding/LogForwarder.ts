import { strToU8 } from 'fflate';
import { z } from 'zod';
import { Emitter } from '../../common/Emitter';
import { HOST_MESSAGE, isHost, isPort, PORT_MESSAGE } from '../../common/formFields';
import type { CoreServices } from '../../createCoreServices';
import type { PreferenceStore } from '../../storage/Storage';
import { formatAdifRecord } from '../adif/formatAdif';
import type { Logbook } from '../Logbook';
import type { Qso } from '../Qso';
import { encodeWsjtxDatagrams } from './wsjtxMessages';

const formatSchema = z.enum(['wsjtx', 'adif']);
const preferencesSchema = z.object({
  isEnabled: z.boolean(),
  format: formatSchema,
  udpHost: z.string(),
  udpPort: z.int(),
});

export type ForwardingPreferences = z.infer<typeof preferencesSchema>;
export type ForwardingFormat = z.infer<typeof formatSchema>;

export const USUAL_PORTS: Record<ForwardingFormat, number> = { wsjtx: 2237, adif: 2333 };

export const forwardingFormSchema = z.object({
  format: formatSchema,
  udpHost: z.string().trim().refine(isHost, HOST_MESSAGE),
  udpPort: z.string().trim().refine(isPort, PORT_MESSAGE).transform(Number),
});

/** Sends each newly logged QSO to a logging program by UDP, which has no acknowledgement. */
export class LogForwarder {
  readonly preferences: PreferenceStore<ForwardingPreferences>;
  private readonly failureEmitter = new Emitter<Qso>();
  readonly onFailure = this.failureEmitter.subscribe;

  constructor(
    private readonly core: Pick<CoreServices, 'platform' | 'storage'>,
    private readonly logbook: Logbook,
  ) {
    this.preferences = core.storage.openPreferences({
      key: 'logForwarding',
      schema: preferencesSchema,
      defaults: { isEnabled: false, format: 'wsjtx', udpHost: '', udpPort: USUAL_PORTS.wsjtx },
    });
    logbook.onQsoLogged((qso) => {
      if (this.preferences.getState().isEnabled)
        this.forwardQso(qso).catch(() => this.failureEmitter.emit(qso));
    });
  }

  private async forwardQso(qso: Qso): Promise<void> {
    const { networkStatus, udp } = this.core.platform;
    if (networkStatus.getState().type === 'none') return this.failureEmitter.emit(qso);
    const { format, udpHost, udpPort } = this.preferences.getState();
    const datagrams =
      format === 'wsjtx' ? encodeWsjtxDatagrams(qso) : [strToU8(formatAdifRecord(qso))];
    const socket = await udp.openSocket(() => undefined);
    for (const datagram of datagrams) socket.send(datagram, { host: udpHost, port: udpPort });
    await socket.close();
    await this.logbook.changeQsos({ ids: [qso.id] }, { udpForwarded: true });
  }
}
