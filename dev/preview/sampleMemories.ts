import { strToU8 } from 'fflate';
import type { ControlServices } from '../../src/services/controls/createControlServices';

const SAMPLE_CSV = `Group Name,Name,Frequency,Mode,DATA,Dup,Offset,TONE,Repeater Tone,DTCS Code
HF,Evening net,14.225,USB
HF,Club net,7.141,LSB
HF,FT8 20 m,14.074,USB,ON
HF,QRP calling,14.060,CW
HF,Beacon chain,14.100,CW
HF,10 m repeater,29.660,FM,,DUP-,0.1,TONE,88.5
Repeaters,2 m calling,145.500,FM
Repeaters,Hilltop,145.650,FM,,DUP-,0.6,TONE,123.0
Repeaters,Harbour,438.900,FM,,DUP-,7.6,TSQL,67.0
Repeaters,Club link,433.500,FM,,,,DTCS,,023
Listening,49 m broadcast,6.070,AM
Listening,Airport tower,118.100,AM
Listening,Marine 16,156.800,FM`;

export async function addSampleMemories({ memoryTransfer }: ControlServices): Promise<void> {
  const bytes = strToU8(SAMPLE_CSV);
  await memoryTransfer.importFile({
    name: 'sample.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  });
}
