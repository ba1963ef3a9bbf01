import { useToast } from '../../../components';
import type { StartProblem } from '../../services/modes/digital/FtxOperator';

const MESSAGES: Record<StartProblem, string> = {
  callsignMissing: 'Set your callsign before you transmit.',
  callsignUnsupported: 'These callsigns don’t fit into an FT8 or FT4 message.',
  splitIsOn: 'Turn split, duplex and ΔTX off first: FT8 and FT4 transmit on the dial frequency.',
};

/** Returns a function that explains the result of a start, if it is a problem. */
export function useStartProblemToast(): (problem: StartProblem | undefined) => void {
  const showToast = useToast();
  return (problem) => problem && showToast(MESSAGES[problem], 'warning');
}
