import type { RegisterDefinition } from './Registers';
import { REGISTER, type RigSpecification } from './rigSpecifications';

function defineLevel(command: string, initialValue: number): RegisterDefinition {
  return { command, initialValue, byteCount: 2, isAllowed: (value) => value <= 255 };
}

function defineByte(command: string, maximum = 1, initialValue = 0): RegisterDefinition {
  return { command, initialValue, byteCount: 1, isAllowed: (value) => value <= maximum };
}

function defineTone(command: string): RegisterDefinition {
  const isAllowed = (decihertz: number): boolean => decihertz >= 670 && decihertz <= 2_541;
  return { command, initialValue: 885, byteCount: 3, isAllowed };
}

/** Returns the registers that each receiver has for itself. */
export function getReceiverRegisters(specification: RigSpecification): RegisterDefinition[] {
  const { attenuatorsDb, hasDtcs, maxPreampCode, menu } = specification;
  const definitions: RegisterDefinition[] = [
    { ...defineByte(REGISTER.attenuator), isAllowed: (value) => attenuatorsDb.includes(value) },
    defineLevel(REGISTER.rfGain, 255),
    defineLevel(REGISTER.squelch, 0),
    defineLevel(REGISTER.noiseReductionLevel, 85),
    defineLevel(REGISTER.pbt1, 128),
    defineLevel(REGISTER.pbt2, 128),
    defineLevel(REGISTER.notchPosition, 128),
    defineLevel(REGISTER.noiseBlankerLevel, 128),
    defineByte(REGISTER.preamp, maxPreampCode),
    defineByte(REGISTER.agc, 3, 2),
    defineByte(REGISTER.noiseBlanker),
    defineByte(REGISTER.noiseReduction),
    defineByte(REGISTER.autoNotch),
    defineByte(REGISTER.manualNotch),
    defineByte(REGISTER.toneSquelch),
    defineTone(REGISTER.toneSquelchFrequency),
  ];
  if (menu) definitions.push(defineByte(REGISTER.tone), defineTone(REGISTER.toneFrequency));
  if (hasDtcs) {
    definitions.push(defineByte(REGISTER.dtcs), {
      command: REGISTER.dtcsCode,
      initialValue: 23,
      byteCount: 3,
      isAllowed: (value) => /^[01]{2}0[0-7]{3}$/.test(String(value).padStart(6, '0')),
    });
  }
  return definitions;
}

/** Returns the registers that a radio has once. */
export function getSharedRegisters(specification: RigSpecification): RegisterDefinition[] {
  const { hasXit, menu, subReceiver } = specification;
  const definitions = [
    defineLevel(REGISTER.cwPitch, 128),
    defineByte(REGISTER.scopeOn),
    defineByte(REGISTER.scopeOutput),
    defineByte(REGISTER.scopeMode, 3),
    defineByte(REGISTER.scopeSpeed, 2),
  ];
  if (hasXit) definitions.push(defineByte(REGISTER.xit));
  if (subReceiver) definitions.push(defineByte(REGISTER.scopeReceiver));
  if (subReceiver === 'otherBand') definitions.push(defineByte(REGISTER.satelliteMode));
  if (!menu) return definitions;
  return [
    ...definitions,
    defineLevel(REGISTER.rfPower, 204),
    defineLevel(REGISTER.keySpeed, 85),
    defineLevel(REGISTER.compressorLevel, 128),
    defineByte(REGISTER.compressor),
    defineByte(REGISTER.breakIn, 2),
    defineByte(REGISTER.rit),
    defineByte(menu.voiceInput, 5),
    defineByte(menu.dataInput, 5, 1),
    defineByte(menu.timeoutTimer, 5),
    defineByte(menu.streamSquelch),
  ];
}
