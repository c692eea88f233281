export const licenses = {
  title: 'Open-source licences',
  subtitle_one: 'Quakeglass is built with this package.',
  subtitle_other: 'Quakeglass is built with these {{count, number}} packages.',
  missingText: 'Published under the {{spdxId}} licence. The package includes no licence file.',
} as const;
