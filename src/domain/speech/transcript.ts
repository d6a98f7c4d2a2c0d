/** A recogniser revises at most about this share of the words that it has already reported. */
const MAX_REVISED_RATIO = 1 / 3;

/**
 * How many leading `words` repeat `previousWords`, allowing for revisions such as "sixty two"
 * becoming "62". Zero when `words` begin a new transcript instead of extending the previous one.
 */
export function countRepeatedWords(
  previousWords: readonly string[],
  words: readonly string[],
): number {
  const distances = getPrefixDistances(previousWords, words);
  const minDistance = Math.min(...distances);
  if (minDistance > previousWords.length * MAX_REVISED_RATIO) return 0;
  return distances.lastIndexOf(minDistance);
}

/** The Levenshtein distance from `source` to each prefix of `target`, indexed by prefix length. */
function getPrefixDistances(source: readonly string[], target: readonly string[]): number[] {
  const initialRow = Array.from({ length: target.length + 1 }, (_, length) => length);
  return source.reduce((previousRow, sourceWord, sourceIndex) => {
    const row = [sourceIndex + 1];
    target.forEach((targetWord, index) => {
      const substitution = previousRow[index]! + (sourceWord === targetWord ? 0 : 1);
      row.push(Math.min(substitution, previousRow[index + 1]! + 1, row[index]! + 1));
    });
    return row;
  }, initialRow);
}
