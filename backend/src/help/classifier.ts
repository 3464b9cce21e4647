export type Example<Label> = { features: string[]; label: Label }

const EPOCH_COUNT = 20
const LEARNING_RATE = 0.3

/**
 * Fits a multinomial logistic regression by gradient descent. It visits the
 * examples in the given order, so every process gets the same weights.
 */
export function trainClassifier<Label>(examples: Example<Label>[]) {
  const labels = [...new Set(examples.map(({ label }) => label))]
  const weightsByFeature = new Map(
    examples
      .flatMap(({ features }) => features)
      .map((feature) => [feature, labels.map(() => 0)]),
  )

  function getWeights(features: string[]): number[][] {
    return features
      .map((feature) => weightsByFeature.get(feature))
      .filter((weights) => weights !== undefined)
  }

  function getProbabilities(featureWeights: number[][]): number[] {
    const odds = labels.map((_, index) =>
      Math.exp(
        featureWeights.reduce((sum, weights) => sum + (weights[index] ?? 0), 0),
      ),
    )
    const total = odds.reduce((sum, value) => sum + value)
    return odds.map((value) => value / total)
  }

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const stepSize = LEARNING_RATE * (1 - epoch / EPOCH_COUNT)
    for (const { features, label } of examples) {
      const featureWeights = getWeights(features)
      getProbabilities(featureWeights).forEach((probability, index) => {
        const error = Number(labels[index] === label) - probability
        for (const weights of featureWeights) {
          weights[index] = (weights[index] ?? 0) + stepSize * error
        }
      })
    }
  }

  /** Returns the most probable label, unless it is below `minProbability`. */
  function classify(features: string[], minProbability: number) {
    const probabilities = getProbabilities(getWeights(features))
    const maxProbability = Math.max(...probabilities)
    if (maxProbability < minProbability) return undefined
    return labels[probabilities.indexOf(maxProbability)]
  }

  return { classify }
}
