import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Chromium has a WebGPU adapter without a GPU only with all of these. */
const WEBGPU_FLAGS = [
  '--enable-unsafe-webgpu',
  '--enable-features=Vulkan',
  '--use-vulkan=swiftshader',
  '--use-angle=swiftshader',
];

export const DEFAULT_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};

export const WEBGPU_LAUNCH_OPTIONS: LaunchOptions = {
  ...DEFAULT_LAUNCH_OPTIONS,
  args: WEBGPU_FLAGS,
};
