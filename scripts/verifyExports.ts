import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findExportFaults, type SourceMap } from './findExportFaults';
import { runExpoCli } from '../dev/expoCli';

const PLATFORMS = ['ios', 'android'];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpoCli([
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    `--output-dir=${outputDirectory}`,
    '--source-maps',
  ]);
}

function verifyBundle(outputDirectory: string, platform: string): void {
  const metadata = readJsonFile<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform]!.bundle);
  const sourceMap = readJsonFile<SourceMap>(`${bundlePath}.map`);
  const sizeMb = (statSync(bundlePath).size / 1_000_000).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB, ${sourceMap.sources.length} modules`);

  for (const fault of findExportFaults(sourceMap)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'panelprobe-export-'));
try {
  console.log('Exporting the iOS and Android bundles. A cold export takes several minutes.');
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => verifyBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
