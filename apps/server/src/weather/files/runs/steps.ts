/** The time between two neighbouring hours that a run has values for. */
export interface Step {
  start: number;
  end: number;
  /** A lone long step, which may also be a stretch of files that have not arrived yet. */
  isDoubtful: boolean;
}

const STEP_LENGTHS = [1, 3, 6];

/**
 * Tells a model's own steps from holes. Steps last 1, 3 or 6 hours, start on a multiple of their
 * length and only ever lengthen through a run. Any other gap is a hole and is left out.
 */
export function stepsBetween(hours: Iterable<number>): Step[] {
  const sorted = [...new Set(hours)].sort((a, b) => a - b);
  const lengths = sorted.slice(1).map((end, index) => end - sorted[index]!);
  const steps: Step[] = [];
  let shortestLater = Infinity;
  for (let index = lengths.length - 1; index >= 0; index--) {
    const [start, length] = [sorted[index]!, lengths[index]!];
    if (STEP_LENGTHS.includes(length) && start % length === 0 && length <= shortestLater) {
      const isRepeated = lengths[index - 1] === length || lengths[index + 1] === length;
      steps.push({ start, end: start + length, isDoubtful: length > 1 && !isRepeated });
    }
    shortestLater = Math.min(shortestLater, length);
  }
  return steps.reverse();
}
