import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeSmaller } from '@/services/photoEncoder.web';

test('a browser encodes a photo once, and never at its full size', async () => {
  const encoded = [];
  globalThis.Image = class {
    width = 3000;
    height = 4000;
    async decode() {}
  };
  globalThis.document = {
    createElement: () => ({
      getContext: () => ({ fillRect() {}, drawImage() {} }),
      toDataURL(type) {
        encoded.push([type, this.width, this.height]);
        return `data:${type};base64,photo`;
      },
    }),
  };
  assert.equal(await encodeSmaller({ uri: 'blob:a' }, 1280, 0.8), 'photo');
  assert.deepEqual(encoded, [['image/jpeg', 960, 1280]]);
});
