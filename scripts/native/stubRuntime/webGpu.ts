import { createStub, type StubHost } from './stubHost';

const BUFFER_USAGES = 'MAP_READ MAP_WRITE COPY_SRC COPY_DST INDEX VERTEX UNIFORM STORAGE INDIRECT';
const TEXTURE_USAGES = 'COPY_SRC COPY_DST TEXTURE_BINDING STORAGE_BINDING RENDER_ATTACHMENT';

/** Images are not decoded, since their size costs no JS time. */
const IMAGE_SIZE = 512;

/** Assigns consecutive bits to the space-separated `names`. */
function createFlags(names: string): Record<string, number> {
  return Object.fromEntries(names.split(' ').map((name, index) => [name, 2 ** index]));
}

/** Each method that `members` lacks returns another GPU object. */
function createGpuObject(members?: object): object {
  return createStub(members, () => createGpuObject());
}

/** Installs react-native-webgpu's globals, with a device that has no optional features. */
export function installWebGpu({ appGlobal, eventLoop, recordMilestone }: StubHost): void {
  function createRenderPipeline(): object {
    recordMilestone('pipelineCreated');
    return createGpuObject();
  }

  const device = createGpuObject({
    features: new Set(['core-features-and-limits']),
    limits: { maxTextureDimension2D: 8192, maxUniformBufferBindingSize: 65_536 },
    lost: new Promise(() => {}),
    queue: createStub({ onSubmittedWorkDone: () => eventLoop.resolveLater() }),
    createBuffer: ({ size }: { size: number }) =>
      createGpuObject({ size, getMappedRange: () => new appGlobal.ArrayBuffer(size) }),
    createTexture: (descriptor: object) => ({
      ...descriptor,
      createView: () => ({}),
      destroy() {},
    }),
    createRenderPipeline,
    createRenderPipelineAsync: () => eventLoop.resolveLater(createRenderPipeline()),
    popErrorScope: () => eventLoop.resolveLater(null),
  });
  const adapter = { requestDevice: () => eventLoop.resolveLater(device) };

  Object.assign(appGlobal, {
    GPUBufferUsage: createFlags(BUFFER_USAGES),
    GPUTextureUsage: createFlags(TEXTURE_USAGES),
    GPUShaderStage: createFlags('VERTEX FRAGMENT COMPUTE'),
    GPURenderBundleEncoder: class {},
    RNWebGPU: createStub({
      gpu: {
        requestAdapter: () => eventLoop.resolveLater(adapter),
        getPreferredCanvasFormat: () => 'rgba8unorm',
      },
      createImageBitmap: () =>
        eventLoop.resolveLater({ width: IMAGE_SIZE, height: IMAGE_SIZE, close() {} }),
      MakeWebGPUCanvasContext: (_contextId: number, width: number, height: number) =>
        createGpuObject({
          canvas: { width, height },
          present: () => recordMilestone('framePresented'),
        }),
    }),
  });
}
