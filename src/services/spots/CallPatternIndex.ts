import { parseCallsign } from '@ham2k/lib-callsigns';

interface CompiledPattern {
  pattern: string;
  /** The literal text around the wildcards. */
  segments: string[];
}

/** Takes linear time, where a regular expression with several wildcards would backtrack. */
function matchesSegments(call: string, segments: readonly string[]): boolean {
  const lastIndex = segments.length - 1;
  if (lastIndex === 0) return call === segments[0];
  if (!call.endsWith(segments[lastIndex]) || !call.startsWith(segments[0])) return false;
  let offset = segments[0].length;
  for (let index = 1; index < lastIndex; index++) {
    const segmentOffset = call.indexOf(segments[index], offset);
    if (segmentOffset < 0) return false;
    offset = segmentOffset + segments[index].length;
  }
  return offset <= call.length - segments[lastIndex].length;
}

/** Upper-case callsign patterns, in which "*" stands for any text, grouped by first character. */
export class CallPatternIndex {
  private readonly groups = new Map<string, CompiledPattern[]>();

  constructor(patterns: readonly string[]) {
    for (const pattern of patterns) {
      const group = this.groups.get(pattern[0]) ?? [];
      group.push({ pattern, segments: pattern.split('*') });
      this.groups.set(pattern[0], group);
    }
  }

  /** A portable call such as EA8/K1ABC/P also matches the patterns of its base call. */
  findMatches(call: string): string[] {
    const baseCall = call.includes('/') ? parseCallsign(call).baseCall : undefined;
    const matches = this.findExactMatches(call);
    return baseCall ? matches.concat(this.findExactMatches(baseCall)) : matches;
  }

  private findExactMatches(call: string): string[] {
    return (this.groups.get(call[0]) ?? [])
      .concat(this.groups.get('*') ?? [])
      .filter(({ segments }) => matchesSegments(call, segments))
      .map(({ pattern }) => pattern);
  }
}
