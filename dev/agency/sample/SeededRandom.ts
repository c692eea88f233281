const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** The 32-bit finaliser of MurmurHash3. */
function mixBits(value: number): number {
  /* eslint-disable no-bitwise -- an integer hash is bit arithmetic */
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
  /* eslint-enable no-bitwise */
}

/** A deterministic generator. Similar seeds, such as consecutive days, give unrelated values. */
export class SeededRandom {
  private state: number;

  constructor(integerSeed: number) {
    this.state = mixBits(integerSeed);
  }

  /** Uniform in [minimum, maximum). */
  drawUniform(minimum = 0, maximum = 1): number {
    this.state = (this.state + GOLDEN_RATIO_INCREMENT) % UINT32_RANGE;
    return minimum + ((maximum - minimum) * mixBits(this.state)) / UINT32_RANGE;
  }

  drawBoolean(probability: number): boolean {
    return this.drawUniform() < probability;
  }

  /** Mean 0, by the Box–Muller transform. */
  drawNormal(standardDeviation: number): number {
    const radius = Math.sqrt(2 * this.drawExponential());
    return standardDeviation * radius * Math.cos(this.drawUniform(0, 2 * Math.PI));
  }

  drawPoisson(mean: number): number {
    let count = 0;
    for (let sum = this.drawExponential(); sum < mean; sum += this.drawExponential()) {
      count += 1;
    }
    return count;
  }

  drawWeighted<Item>(items: readonly Item[], getWeight: (item: Item) => number): Item {
    const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0);
    let remainingWeight = this.drawUniform(0, totalWeight);
    for (const item of items) {
      remainingWeight -= getWeight(item);
      if (remainingWeight < 0) {
        return item;
      }
    }
    throw new RangeError(`items must have a positive total weight, received ${totalWeight}`);
  }

  /** Gutenberg–Richter with b = 1, truncated to [minimum, maximum). */
  drawMagnitude(minimum: number, maximum: number): number {
    return minimum - Math.log10(this.drawUniform(1, 10 ** (minimum - maximum)));
  }

  private drawExponential(): number {
    return -Math.log(1 - this.drawUniform());
  }
}
