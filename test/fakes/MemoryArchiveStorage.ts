import type { ArchiveStorage } from '@/storage/BandStorage';

import { MemoryStorage } from './MemoryStorage';

export class MemoryArchiveStorage implements ArchiveStorage {
  readonly values = new MemoryStorage();

  async readText(key: string) {
    return this.values.getString(key);
  }

  async writeText(key: string, text: string) {
    this.values.setString(key, text);
  }

  async removeKey(key: string) {
    this.values.removeKey(key);
  }

  async removeAllKeys() {
    this.values.getAllKeys().forEach(key => this.values.removeKey(key));
  }

  async getByteCount() {
    return this.values
      .getAllKeys()
      .reduce((byteCount, key) => byteCount + this.values.getString(key)!.length, 0);
  }
}
