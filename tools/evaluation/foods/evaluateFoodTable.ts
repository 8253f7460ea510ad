import { parseArgs } from 'node:util';
import { reportEnergyDifferences } from './energyComparison';
import { reportMenuCoverage } from './menuCoverage';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    'min-menus': { type: 'string', default: '10' },
    'max-menus': { type: 'string', default: 'Infinity' },
    list: { type: 'boolean', default: false },
  },
});
const [dataDirectory] = positionals;
if (dataDirectory === undefined) {
  throw new Error(
    'Usage: evaluate:foods -- <data directory> [--list] [--min-menus N] [--max-menus N]',
  );
}

reportEnergyDifferences(dataDirectory);
reportMenuCoverage(dataDirectory, {
  minMenuCount: Number(values['min-menus']),
  maxMenuCount: Number(values['max-menus']),
  shouldListMatches: values.list,
});
