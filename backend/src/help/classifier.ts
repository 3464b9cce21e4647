export type Example<Label> = { features: string[]; label: Label }

const EPOCH_COUNT = 21
const LEARNING_RATE = 0.4

// Each step hides one feature in this many (dropout), so that no label depends
// on a word that a question may lack.
const DROPOUT_PERIOD = 7

/** Adds `source`, multiplied by `factor`, to `target` in place. */
function addScaled(target: Float64Array, source: Float64Array, factor: number) {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + factor * (source[index] ?? 0)
  }
}

/**
 * Fits a multinomial logistic regression by gradient descent. It visits the
 * examples in the given order, so every process gets the same weights.
 */
export function trainClassifier<Label>(examples: Example<Label>[]) {
  const labels = [...new Set(examples.map(({ label }) => label))]
  const weightsByFeature = new Map<string, Float64Array>()

  function getWeights(feature: string): Float64Array {
    const weights =
      weightsByFeature.get(feature) ?? new Float64Array(labels.length)
    weightsByFeature.set(feature, weights)
    return weights
  }

  // Reused, because an array for each step adds 12 MB to the server's peak.
  const scores = new Float64Array(labels.length)

  /** The result is valid until the next call. */
  function getProbabilities(features: string[]): Float64Array {
    scores.fill(0)
    for (const feature of features) addScaled(scores, getWeights(feature), 1)
    scores.forEach((score, index) => (scores[index] = Math.exp(score)))
    const total = scores.reduce((sum, odds) => sum + odds)
    scores.forEach((odds, index) => (scores[index] = odds / total))
    return scores
  }

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const stepSize = LEARNING_RATE * (1 - epoch / EPOCH_COUNT)
    for (const [exampleIndex, example] of examples.entries()) {
      const features = example.features.filter(
        (_, index) => (epoch + exampleIndex + index) % DROPOUT_PERIOD !== 0,
      )
      const gradient = getProbabilities(features)
      const labelIndex = labels.indexOf(example.label)
      gradient[labelIndex] = (gradient[labelIndex] ?? 0) - 1
      for (const feature of features) {
        addScaled(getWeights(feature), gradient, -stepSize)
      }
    }
  }

  /** Returns the most probable label, unless it is below `minProbability`. */
  function classify(features: string[], minProbability: number) {
    const probabilities = getProbabilities(features)
    const maxProbability = Math.max(...probabilities)
    if (maxProbability < minProbability) return undefined
    return labels[probabilities.indexOf(maxProbability)]
  }

  return { classify }
}
