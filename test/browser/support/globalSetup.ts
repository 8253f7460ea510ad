import { rm } from 'node:fs/promises';
import type { TestProject } from 'vitest/node';
import { buildPreview } from './preview';

declare module 'vitest' {
  interface ProvidedContext {
    previewDirectory: string;
  }
}

export default async function providePreview(project: TestProject) {
  const previewDirectory = await buildPreview();
  project.provide('previewDirectory', previewDirectory);
  return () => rm(previewDirectory, { recursive: true });
}
