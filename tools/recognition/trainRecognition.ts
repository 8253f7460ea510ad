import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { resolveDevelopmentPhotoModel } from '../../dev/models/resolveDevelopmentModels';

// Runs the Python package in training/. An --encoder among the arguments overrides this one.
const pythonArguments = ['-m', 'training', '--encoder', await resolveDevelopmentPhotoModel()];
const { status, error } = spawnSync('python3', [...pythonArguments, ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: {
    ...process.env,
    PYTHONPATH: fileURLToPath(new URL('.', import.meta.url)),
    ORT_DISABLE_TELEMETRY: '1',
  },
});
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
