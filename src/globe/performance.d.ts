// React Native provides this global but does not declare it.
interface Performance {
  now(): number;
}

declare var performance: Performance;
