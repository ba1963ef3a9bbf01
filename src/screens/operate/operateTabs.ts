import type { ComponentType } from 'react';
import { ControlsTab } from '../controls/ControlsTab';
import { DigitalDisplay } from '../digital/DigitalDisplay';
import { DigitalTab } from '../digital/DigitalTab';
import { FaxDisplay } from '../fax/FaxDisplay';
import { FaxTab } from '../fax/FaxTab';
import { MemoriesTab } from '../memories/MemoriesTab';
import type { OperateTabParams } from '../root/routes';
import { CwDisplay } from '../textModes/CwDisplay';
import { CwTab } from '../textModes/CwTab';
import { RttyDisplay } from '../textModes/RttyDisplay';
import { RttyTab } from '../textModes/RttyTab';
import { ScopeDisplay } from './ScopeDisplay';

export interface OperateTab {
  name: keyof OperateTabParams;
  Content: ComponentType;
  /** Fills the area between the frequency and the tab bar. */
  Display: ComponentType;
  /** Shrinks the frequency and the display to leave the room to Content. */
  isCompact: boolean;
}

export const OPERATE_TABS: readonly OperateTab[] = [
  { name: 'Controls', Content: ControlsTab, Display: ScopeDisplay, isCompact: false },
  { name: 'Digital', Content: DigitalTab, Display: DigitalDisplay, isCompact: true },
  { name: 'CW', Content: CwTab, Display: CwDisplay, isCompact: true },
  { name: 'RTTY', Content: RttyTab, Display: RttyDisplay, isCompact: true },
  { name: 'Fax', Content: FaxTab, Display: FaxDisplay, isCompact: true },
  { name: 'Memories', Content: MemoriesTab, Display: ScopeDisplay, isCompact: true },
];
