export const licenses = {
  title: 'Open-source licences',
  subtitle: 'Quakeglass is built with these {{count}} packages.',
  missingText: 'Published under the {{spdxId}} licence. The package includes no licence file.',
} as const;
