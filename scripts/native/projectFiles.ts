import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const APP_ID = 'com.quakeglass.app';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Throws on malformed XML. Attributes become properties without their namespace prefix. */
export function readXml<Content>(filePath: string): Content {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    removeNSPrefix: true,
  });
  return parser.parse(readFileSync(filePath, 'utf8'), true);
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(realpathSync(tmpdir()), 'quakeglass-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the standard output. On failure, the error message holds the standard error. */
export function runCommand(command: string, commandArguments: string[], cwd = '.'): string {
  return execFileSync(command, commandArguments, {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}
