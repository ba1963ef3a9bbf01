interface Score {
  errorCount: number;
  characterCount: number;
}

/** Returns the smallest Levenshtein distance from expected to any substring of actual. */
function getSubstringDistance(expected: ArrayLike<string>, actual: ArrayLike<string>): number {
  let distances = new Array<number>(actual.length + 1).fill(0);
  for (let row = 0; row < expected.length; row++) {
    const next = [row + 1];
    for (let column = 0; column < actual.length; column++) {
      const substitution = distances[column] + Number(expected[row] !== actual[column]);
      next.push(Math.min(substitution, distances[column + 1] + 1, next[column] + 1));
    }
    distances = next;
  }
  return Math.min(...distances);
}

export function sumScores(scores: readonly Score[]): Score {
  return {
    errorCount: scores.reduce((sum, score) => sum + score.errorCount, 0),
    characterCount: scores.reduce((sum, score) => sum + score.characterCount, 0),
  };
}

/** Counts a run of whitespace as one space, and leaves the first two words to acquisition. */
export function scoreCopy(sentText: string, decodedText: string): Score {
  const expected = sentText.trim().split(/\s+/).slice(2).join(' ');
  return {
    errorCount: getSubstringDistance(expected, decodedText.replace(/\s+/g, ' ')),
    characterCount: expected.length,
  };
}

/** Scores each line of a CW transcript, without spaces and with a prosign as one character. */
export function scoreTranscript(transcript: string, decodedText: string): Score {
  const splitSymbols = (text: string): string[] => text.match(/<\w+>|\S/g) ?? [];
  return sumScores(
    transcript
      .split('\n')
      .map(splitSymbols)
      .map((expected) => ({
        errorCount: getSubstringDistance(expected, splitSymbols(decodedText)),
        characterCount: expected.length,
      })),
  );
}
