import type { Environment } from './app';
import * as textModule from '../../src/components/common/Text';

/** Call it before the app launches. The result records the strings of every rendered <Text>. */
export function spyOnRenderedText() {
  const spy = jest.spyOn(textModule, 'Text');
  return {
    clear: () => spy.mockClear(),
    list: () =>
      spy.mock.calls
        .map(([props]) => props.children)
        .filter(children => typeof children === 'string'),
  };
}

/** Adds "Branch 1" to "Branch <count>" to Kaveri's December, as reconciliations and as variances. */
export function addBranchGroups({ api }: Environment, count: number) {
  for (let number = 1; number <= count; number += 1) {
    const id = `branch-${number}`;
    const glGroup = {
      ...api.reconciliations.inventory.glGroup,
      id,
      code: String(5000 + number),
      name: `Branch ${number}`,
    };
    api.reconciliations[id] = { ...api.reconciliations.inventory, id, glGroup };
    api.variances[id] = { ...api.variances.cash, glGroup };
  }
}
