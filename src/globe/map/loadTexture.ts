import { LinearFilter, Texture, type TextureParameters } from 'three/webgpu';

import type { LayerContext } from '../globeLayer';
import type { DecodedImage } from '../globePlatform';

/** A bilinear texture without mipmaps, with v = 0 at the top row of `image`. */
export function createImageTexture(image: DecodedImage): Texture {
  const imageTexture = new Texture(image);
  imageTexture.setValues({ flipY: false, generateMipmaps: false, minFilter: LinearFilter });
  imageTexture.needsUpdate = true;
  return imageTexture;
}

/** Uploads the image at `path` to the GPU and frees its decoded pixels. */
export async function loadTexture(
  { assetReader, renderer }: LayerContext,
  path: string,
  parameters: TextureParameters = {},
): Promise<Texture> {
  const image = await assetReader.readImage(path);
  const imageTexture = createImageTexture(image);
  imageTexture.setValues(parameters);
  renderer.initTexture(imageTexture);
  image.close();
  return imageTexture;
}
